/** The three kinds of text that Jump to place accepts. */

import type { JSX } from 'react';

import { Card, Icon, ListRow, Section } from '../common';

export function PlaceSearchExamples(): JSX.Element {
  return (
    <Section label="What you can type">
      <Card hasDividers>
        <ListRow
          title="A nearby town or village"
          description="Springfield, Illinois"
          leading={<Icon name="business-outline" />}
        />
        <ListRow
          title="Latitude and longitude"
          description={`49.6, 14.2 or 49°36'N 14°12'E`}
          leading={<Icon name="globe-outline" />}
        />
        <ListRow
          title="An MGRS reference"
          description="33U VQ 42192 94465"
          leading={<Icon name="grid-outline" />}
        />
      </Card>
    </Section>
  );
}

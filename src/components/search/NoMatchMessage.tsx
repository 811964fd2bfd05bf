/** Why a query has no result, and what to type instead. */

import type { JSX } from 'react';

import { classifyQuery } from '../../core/gazetteer';
import { StateMessage } from '../common';

export interface NoMatchMessageProps {
  query: string;
}

export function NoMatchMessage({ query }: NoMatchMessageProps): JSX.Element {
  switch (classifyQuery(query)) {
    case 'link':
      return (
        <StateMessage
          icon="link-outline"
          title="Links don't work here"
          message="Open the link in your maps app, copy the coordinates and paste those."
        />
      );
    case 'coordinates':
      return (
        <StateMessage
          icon="globe-outline"
          title="Not a position yet"
          message="Put latitude (up to 90) before longitude, with no letters but N, S, E and W. Or check each part of the MGRS reference."
        />
      );
    case 'name':
      return (
        <StateMessage
          icon="search-outline"
          title="No place found"
          message={`Nothing matches “${query}”. Try a larger town nearby, or its English name.`}
        />
      );
  }
}

/** A force's QR code, labelled so that a screenshot of it can be printed as a sign. */

import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Force } from '../../services/api/schema.generated';
import { colors, radius, spacing } from '../../styles';
import { AppText, Card } from '../common';
import { Skeleton } from '../loading';

export interface InviteCardProps {
  operationName: string;
  force: Force;
  /** Undefined while it loads. */
  link: string | undefined;
}

export function InviteCard({ operationName, force, link }: InviteCardProps): JSX.Element {
  const { width, height } = useWindowDimensions();
  // On a short screen the height decides, so that the whole code shows without scrolling.
  const codeSize = Math.round(Math.min(width * 0.66, height * 0.33));
  return (
    <Card style={[styles.card, { borderTopColor: force.color }]}>
      <View style={styles.titles}>
        <AppText variant="title" align="center">
          {operationName}
        </AppText>
        <AppText variant="label" color={force.color} align="center">
          {force.name}
        </AppText>
      </View>
      {link === undefined ? (
        <Skeleton label="Loading the invite code">
          <View style={[styles.placeholder, { width: codeSize, height: codeSize }]} />
        </Skeleton>
      ) : (
        <View accessible role="img" aria-label={`Invite code for ${force.name}`}>
          <QRCode
            value={link}
            size={codeSize}
            color={colors.navy}
            backgroundColor={colors.surface}
          />
        </View>
      )}
      <AppText color={colors.textSecondary} align="center">
        Anyone who scans this joins {force.name} without the password.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 20, padding: spacing.lg, borderTopWidth: 6 },
  titles: { alignSelf: 'stretch' },
  placeholder: { borderRadius: radius.card, backgroundColor: colors.tint },
});

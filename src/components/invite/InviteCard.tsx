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
    <Card>
      <View style={[styles.header, { backgroundColor: force.color }]}>
        <AppText role="heading" variant="title" color={colors.textOnDark} align="center">
          {force.name}
        </AppText>
        <AppText variant="caption" color={colors.textOnDark} align="center">
          {operationName}
        </AppText>
      </View>
      <View style={styles.body}>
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
        <AppText variant="caption" color={colors.textSecondary} align="center">
          Admits anyone, without the password.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  // The space around the code is its quiet zone, which scanners need.
  body: { alignItems: 'center', gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xl },
  placeholder: { borderRadius: radius.card, backgroundColor: colors.tint },
});

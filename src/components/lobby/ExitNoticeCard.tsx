/** Explains why the player is back in the Lobby. It stays until dismissed: the phone may be pocketed. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import type { ExitNotice } from '../../state/sessionStore';
import { colors, radius, spacing } from '../../styles';
import { AppText, Icon, IconButton, type IconName } from '../common';

const UNSENT_SOS_WARNING = 'Your SOS was not sent. If you need help, call emergency services.';

interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
}

function describeExit({ reason, operationName }: ExitNotice): NoticeContent {
  switch (reason) {
    case 'ended':
      return {
        icon: 'flag',
        title: 'Operation ended',
        message: `${operationName ?? 'The game'} is over.`,
      };
    case 'removed':
      return {
        icon: 'person-remove',
        title: 'Removed from the operation',
        message: `The commander removed you from ${operationName ?? 'the game'}.`,
      };
    case 'notMember':
      return {
        icon: 'exit-outline',
        title: 'No longer in the operation',
        message: `You are not a player in ${operationName ?? 'that game'} any more.`,
      };
  }
}

export interface ExitNoticeCardProps {
  notice: ExitNotice;
  onDismiss: () => void;
}

export function ExitNoticeCard({ notice, onDismiss }: ExitNoticeCardProps): JSX.Element {
  const { icon, title, message } = describeExit(notice);
  useScreenReaderMessage(notice.hasUnsentSos ? `${title}. ${UNSENT_SOS_WARNING}` : title);
  return (
    <View style={styles.card}>
      <Icon name={icon} size={24} color={colors.target} />
      <View accessible role="alert" style={styles.texts}>
        <AppText variant="cardTitle" color={colors.textOnDark}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondaryOnDark}>
          {message} Your position is no longer shared.
        </AppText>
        {notice.hasUnsentSos && (
          <AppText variant="bodyStrong" color={colors.target} style={styles.warning}>
            {UNSENT_SOS_WARNING}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label="Dismiss notice"
        color={colors.textOnDark}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.lg,
    marginBottom: 0,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, marginLeft: spacing.md },
  warning: { marginTop: spacing.sm },
});

/** Draws toasts of the types `info`, `notice` and `error`; `props.onRetry` adds a Retry button. */

import { useEffect, useEffectEvent, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

type ToastParams = ToastConfigParams<{ onRetry?: () => void }>;

interface ToastCardProps extends ToastParams {
  icon: IconName;
  iconColor: string;
}

function ToastCard({
  icon,
  iconColor,
  text1,
  isVisible,
  hide,
  props,
}: ToastCardProps): JSX.Element | null {
  useScreenReaderMessage(isVisible ? text1 : undefined);
  if (!isVisible) return null;
  const handleRetry = (): void => {
    hide();
    props.onRetry?.();
  };
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={iconColor} />
      <AppText role="alert" variant="bodyStrong" color={colors.textOnDark} style={styles.message}>
        {text1}
      </AppText>
      {props.onRetry ? (
        <ActionButton label="Retry" variant="raised" onPress={handleRetry} />
      ) : (
        <IconButton
          icon="close"
          label="Hide notice"
          color={colors.textOnDark}
          style={styles.closeButton}
          onPress={() => hide()}
        />
      )}
    </View>
  );
}

/** A notice can be the reason why a sheet closes, so it moves from that sheet's host to the next. */
function NoticeToast(params: ToastParams): JSX.Element | null {
  const showOnNextHost = useEffectEvent(() => {
    const { isVisible, type, text1, visibilityTime } = params;
    if (isVisible) Toast.show({ type, text1, visibilityTime });
  });
  useEffect(() => () => showOnNextHost(), []);
  return <ToastCard icon="information-circle" iconColor={colors.textOnDark} {...params} />;
}

const TOAST_CONFIG = {
  info: (params: ToastParams) => (
    <ToastCard icon="checkmark-circle" iconColor={colors.successOnDark} {...params} />
  ),
  notice: (params: ToastParams) => <NoticeToast {...params} />,
  error: (params: ToastParams) => (
    <ToastCard icon="alert-circle" iconColor={colors.target} {...params} />
  ),
};

export function ToastHost(): JSX.Element {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    width: '93%',
    maxWidth: 480,
    minHeight: touchTarget.map,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.primary,
  },
  message: { flex: 1 },
  closeButton: { marginHorizontal: -spacing.sm },
});

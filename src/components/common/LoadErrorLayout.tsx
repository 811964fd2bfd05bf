/** A stacked screen whose content could not be loaded, with Retry as its main action. */

import type { JSX } from 'react';

import { ActionButton } from './ActionButton';
import type { HeaderBarProps } from './HeaderBar';
import { ScreenLayout } from './ScreenLayout';
import { StateMessage } from './StateMessage';

export interface LoadErrorLayoutProps extends HeaderBarProps {
  errorTitle: string;
  errorMessage: string;
  onRetry: () => void;
}

export function LoadErrorLayout({
  errorTitle,
  errorMessage,
  onRetry,
  ...headerProps
}: LoadErrorLayoutProps): JSX.Element {
  return (
    <ScreenLayout
      {...headerProps}
      footer={<ActionButton label="Retry" icon="refresh" onPress={onRetry} />}
    >
      <StateMessage
        isCentered
        icon="cloud-offline-outline"
        tone="warning"
        title={errorTitle}
        message={errorMessage}
      />
    </ScreenLayout>
  );
}

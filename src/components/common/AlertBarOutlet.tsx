/** Draws the operation's alert bar. Each native modal has one, since it covers the bar beneath it. */

import { createContext, useContext, type ReactNode } from 'react';

/** Renders the bar. It is null while there is no alert. */
export const AlertBarContext = createContext<((closeModal?: () => void) => ReactNode) | null>(null);

export interface AlertBarOutletProps {
  /** Called when an alert's action needs the map that the modal covers. */
  onCloseModal?: () => void;
}

export function AlertBarOutlet({ onCloseModal }: AlertBarOutletProps): ReactNode {
  const renderAlertBar = useContext(AlertBarContext);
  return renderAlertBar?.(onCloseModal);
}

/** Draws the operation's alert bar. Each native modal has one, since it covers the bar beneath it. */

import { createContext, useContext, type ReactNode } from 'react';

/** The bar, or null while there is no alert. */
export const AlertBarContext = createContext<ReactNode>(null);

export function AlertBarOutlet(): ReactNode {
  return useContext(AlertBarContext);
}

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The rules of axe-core that have a counterpart on a phone. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'focus-order-semantics',
  'label',
  'nested-interactive',
  'role-img-alt',
  'select-name',
];

/** react-native-web puts one of these on each side of a Modal. A phone has none. */
const MODAL_FOCUS_TRAP_SELECTOR = '[role="presentation"][tabindex="0"]:empty';

/** Returns one line for each control without a role or label, and each text under 4.5:1 contrast. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude('.leaflet-container')
    .exclude(MODAL_FOCUS_TRAP_SELECTOR)
    .withRules(RULE_IDS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`)
  );
}

/** Steps in Operation Info. */
import type { Page } from '@playwright/test';

import type { UnitPath } from '../../dev/simulator/operationPlan';

/** Starts on the Field Map. `unit` must not be the user's own, which is already expanded. */
export async function openPlayerCard(
  page: Page,
  { force, unit }: UnitPath,
  callsign: string
): Promise<void> {
  await page.getByRole('button', { name: 'Info' }).click();
  await page
    .getByRole('group', { name: `${force} / ${unit}` })
    .getByRole('button')
    .click();
  await page.getByRole('button', { name: `${callsign},` }).click();
}

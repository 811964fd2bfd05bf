/** Steps on the Unlock Subgroup screen. */
import { expect, type Page } from '@playwright/test';

import type { UnitPath } from '../../dev/simulator/operationPlan';

/** Starts on the Field Map. */
export async function openUnlockForm(page: Page, { force, unit }: UnitPath): Promise<void> {
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('group', { name: force }).getByRole('button', { name: unit }).click();
}

export async function submitUnitPassword(page: Page, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Unit password' }).fill(password);
  await Promise.all([
    page.waitForResponse('**/unlocks'),
    page.getByRole('button', { name: /^Unlock / }).click(),
  ]);
}

/** Starts and ends on the Field Map. */
export async function unlockUnit(page: Page, unit: UnitPath, password: string): Promise<void> {
  await openUnlockForm(page, unit);
  await submitUnitPassword(page, password);
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

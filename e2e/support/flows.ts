/** Steps that a player takes through the screens, shared by many tests. */
import { expect, type Locator, type Page } from '@playwright/test';

import { DEMO_OPERATION } from '../../dev/simulator/demoOperation';
import type { UnitPath } from '../../dev/simulator/operationPlan';
import { BLUE_ALPHA } from './site';

export interface JoinOptions {
  operationName?: string;
  unit?: UnitPath;
  password?: string;
}

export async function saveCallsign(page: Page, callsign: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Callsign' }).fill(callsign);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Callsign' })).toBeHidden();
}

export function getOperationRow(page: Page, operationName = DEMO_OPERATION.name): Locator {
  return page.getByRole('button', { name: `${operationName},` });
}

export async function selectUnit(page: Page, { force, unit }: UnitPath): Promise<void> {
  await page.getByRole('radio', { name: force }).click();
  await page.getByRole('combobox', { name: 'Unit' }).selectOption({ label: unit });
}

/** Starts on the Lobby and does not wait for the server's answer. */
export async function submitJoinForm(
  page: Page,
  { operationName, unit = BLUE_ALPHA, password = DEMO_OPERATION.password }: JoinOptions = {}
): Promise<void> {
  await getOperationRow(page, operationName).click();
  await selectUnit(page, unit);
  await page.getByRole('textbox', { name: 'Operation password' }).fill(password);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

export async function waitForFieldMap(page: Page): Promise<void> {
  await expect(page.getByTestId('position-bar')).toBeVisible();
}

/** Waits until the server has confirmed a position of this device. */
export async function waitForLivePosition(page: Page): Promise<void> {
  await expect(page.getByTestId('position-bar')).toContainText(/live/i);
}

export function getReconnectingBanner(page: Page): Locator {
  return page.getByText('Position not sent – reconnecting');
}

export async function joinOperation(page: Page, options?: JoinOptions): Promise<void> {
  await submitJoinForm(page, options);
  await waitForFieldMap(page);
}

export async function joinAsCommander(
  page: Page,
  { operationName, unit = BLUE_ALPHA }: Omit<JoinOptions, 'password'>
): Promise<void> {
  await getOperationRow(page, operationName).click();
  await selectUnit(page, unit);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await waitForFieldMap(page);
}

export async function leaveOperation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Leave' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(page.getByRole('button', { name: 'Create Operation' })).toBeVisible();
}

export async function restartWithInvalidToken(page: Page): Promise<void> {
  await page.evaluate((storageKey) => {
    const storedToken = JSON.parse(localStorage[storageKey]);
    localStorage[storageKey] = JSON.stringify({ ...storedToken, token: 'invalid' });
  }, 'secure.squadgrid.token');
  await page.reload();
}

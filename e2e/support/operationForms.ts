/** Steps on the Create Operation and Edit Operation screens. */
import { expect, type Page } from '@playwright/test';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillOperationDetails(
  page: Page,
  name: string,
  password: string,
  repeatedPassword = password
): Promise<void> {
  await page.getByLabel('Operation name').fill(name);
  await page.getByLabel('Operation password').fill(password);
  await page.getByLabel('Repeat password').fill(repeatedPassword);
}

/** Starts on the commander's Field Map. */
export async function openEditOperation(page: Page): Promise<void> {
  await clickButton(page, 'Info');
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByLabel('Operation name')).toBeVisible();
}

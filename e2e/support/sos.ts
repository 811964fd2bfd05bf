import { expect, type Page } from '@playwright/test';

/** Holds the Field Map's SOS button until the sender's banner appears. */
export async function raiseSos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('own-sos-banner')).toBeVisible();
  await page.mouse.up();
}

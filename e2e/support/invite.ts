/** Steps that a commander takes on the Invite screen. */
import type { Page } from '@playwright/test';

import type { Device } from './Device';

/** Starts on the Field Map. */
export async function openInvites(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'Invite' }).first().click();
}

export async function shareInviteLink(commander: Device, forceName: string): Promise<string> {
  await commander.page.getByRole('tab', { name: forceName }).click();
  await commander.page.getByRole('button', { name: 'Share link' }).click();
  return (await commander.readSharedText()).split(' ').at(-1)!;
}

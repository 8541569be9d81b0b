import type { Page } from '@playwright/test';
import { waitForContent } from '../environment/browser';

export function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** The last button of a name is the topmost, such as the one in an open sheet. */
export function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openDialog(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressFirstButton(page, buttonName);
  await page.getByRole('dialog').or(page.getByRole('alertdialog')).first().waitFor();
}

/** Waits for `text`, and for the rest of its screen to load. */
export async function waitForText(page: Page, text: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await waitForContent(page);
}

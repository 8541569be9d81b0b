import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../environment/browser';
import { runWithoutTriggers } from '../../environment/emulatorApi';
import { writeDocuments } from '../support/admin';
import { createMessageDocuments } from '../support/messages';

async function sendText(page: Page, text: string) {
  await page.getByLabel('쪽지 내용').fill(text);
  await page.getByRole('button', { name: '보내기', exact: true }).click();
}

test('two members hold a live conversation', async ({ page: sender, browser }) => {
  const recipient = await browser.newPage();
  await openApp(sender, 'boxer-19', '/messages/boxer-20');
  await openApp(recipient, 'boxer-20', '/messages');

  await sendText(sender, '토요일에 스파링 어때요?');
  await expect(sender.getByText('보냄', { exact: true })).toBeVisible();

  await recipient.getByRole('button', { name: /토요일에 스파링 어때요\?\s*1$/ }).click();
  await expect(sender.getByText('읽음', { exact: true })).toBeVisible();

  await sendText(recipient, '좋아요');
  await sendText(recipient, '10시에 봬요');
  // The list is inverted: the newest message comes first.
  await expect(sender.getByTestId('message-row')).toHaveText([/10시에 봬요/, /좋아요/, /토요일에/]);
  await recipient.close();
});

test('a long conversation opens at its end and loads history on scroll', async ({ page }) => {
  const messages = createMessageDocuments('boxer-22_boxer-23', 'boxer-22', 100);
  await runWithoutTriggers(() => writeDocuments(messages));

  await openApp(page, 'boxer-23', '/messages/boxer-22');
  await expect(page.getByText('Message 100')).toBeInViewport();
  const firstMessage = page.getByText('Message 1', { exact: true });
  await expect(firstMessage).toHaveCount(0);

  await page.getByText('Message 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(firstMessage).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

import type { Page } from '@playwright/test';
import { defineScenes } from './defineScenes';
import { openDialog } from './steps';

const REPORT_PATH =
  '/report?targetType=post&targetId=reported-question&ownerId=boxer-22&revision=0';

function scrollToText(text: string) {
  return (page: Page) => page.getByText(text).last().scrollIntoViewIfNeeded();
}

defineScenes('moderation', [
  {
    name: 'report',
    login: 'member',
    path: REPORT_PATH,
    prepare: (page) => page.getByRole('radio', { name: /아동·청소년/ }).click(),
  },
  {
    name: 'report-duplicate',
    login: 'boxer-19',
    path: '/report?targetType=post&targetId=post-hidden-sale&ownerId=boxer-20&revision=0',
  },
  { name: 'settings', login: 'member', path: '/settings' },
  {
    name: 'settings-account',
    login: 'member',
    path: '/settings',
    prepare: scrollToText('원투 버전'),
  },
  {
    name: 'settings-guest',
    login: 'guest',
    path: '/settings',
    prepare: (page) => openDialog(page, /글자 크기/),
  },
  { name: 'settings-suspended', login: 'reported-suspended', path: '/settings' },
  { name: 'notification-settings', login: 'member', path: '/settings/notifications' },
  { name: 'message-policy', login: 'coach', path: '/settings/messages' },
  { name: 'blocked', login: 'member', path: '/settings/blocked' },
  { name: 'blocked-empty', login: 'newcomer', path: '/settings/blocked' },
  { name: 'contact', login: 'member', path: '/settings/contact' },
  { name: 'contact-guest', login: 'guest', path: '/settings/contact' },
  {
    name: 'contact-form',
    login: 'member',
    path: '/settings/contact/new',
    prepare: (page) => page.getByRole('button', { name: '보내기' }).click(),
  },
  { name: 'policy', login: 'guest', path: '/policies/privacy' },
  { name: 'licenses', login: 'guest', path: '/settings/licenses' },
  { name: 'export', login: 'member', path: '/settings/export' },
  { name: 'delete-account', login: 'member', path: '/settings/delete-account' },
  { name: 'console', login: 'operator', path: '/operator' },
  { name: 'console-forbidden', login: 'member', path: '/operator' },
  { name: 'reports', login: 'operator', path: '/operator/reports' },
  {
    name: 'reports-confirm',
    login: 'operator',
    path: '/operator/reports',
    prepare: (page) => openDialog(page, '복구'),
  },
  { name: 'action-log', login: 'operator', path: '/operator/actions' },
  { name: 'suspensions', login: 'operator', path: '/operator/suspensions' },
  { name: 'contact-queue', login: 'operator', path: '/operator/contacts' },
  { name: 'contact-answer', login: 'operator', path: '/operator/contacts/contact-0' },
]);

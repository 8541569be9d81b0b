import type { Page } from '@playwright/test';
import { pressButton, setOffline } from '../environment/browser';
import { defineScenes } from './defineScenes';

async function openSignUp(page: Page): Promise<void> {
  await pressButton(page, '카카오 로그인');
  await pressButton(page, 'New account');
  await page.getByLabel('태어난 해').waitFor();
}

async function submitBirthYear(page: Page, age: number): Promise<void> {
  await openSignUp(page);
  await page.getByLabel('태어난 해').fill(String(new Date().getFullYear() - age));
  await page.getByLabel('닉네임').fill('새벽잽');
  await page.getByText('이미 사용 중인 닉네임이에요.').waitFor();
  await pressButton(page, '가입하고 시작하기');
}

const onboarding = { login: 'guest', path: '/onboarding' };

defineScenes('account', [
  {
    name: 'onboarding',
    login: null,
    path: '/',
    prepare: (page) => page.getByText('먼저 둘러보기').waitFor(),
  },
  {
    name: 'sign-in-sheet',
    login: 'guest',
    path: '/',
    prepare: async (page) => {
      await pressButton(page, '글쓰기');
      await page.getByText('카카오 로그인').waitFor();
    },
  },
  {
    ...onboarding,
    name: 'sign-in-offline',
    prepare: async (page) => {
      await setOffline(page, true);
      await pressButton(page, '네이버 로그인');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    ...onboarding,
    name: 'sign-up',
    prepare: async (page) => {
      await openSignUp(page);
      await page.getByLabel('닉네임').fill('링위의여우');
      await page.getByText('쓸 수 있는 닉네임이에요.').waitFor();
    },
  },
  { ...onboarding, name: 'sign-up-errors', prepare: (page) => submitBirthYear(page, 14) },
  { ...onboarding, name: 'sign-up-refused', prepare: (page) => submitBirthYear(page, 12) },
  {
    ...onboarding,
    name: 'sign-up-discard',
    prepare: async (page) => {
      await openSignUp(page);
      await page.getByLabel('태어난 해').fill('1995');
      await pressButton(page, '닫기');
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    ...onboarding,
    name: 'sign-up-gym',
    prepare: async (page) => {
      await openSignUp(page);
      await pressButton(page, /체육관 찾기/);
      await page.getByRole('dialog').getByText('강남복싱').first().waitFor();
    },
  },
  {
    name: 'sign-out',
    login: 'member',
    path: '/settings',
    prepare: async (page) => {
      await pressButton(page, '로그아웃');
      await page.getByRole('alertdialog').waitFor();
    },
  },
  { name: 'unknown-route', login: 'guest', path: '/no-such-page' },
]);

import { expect, type Page } from '@playwright/test';
import { setOffline } from '../environment/browser';
import { defineScenes, type Scene } from './defineScenes';
import { pressLastButton, selectTab } from './steps';

const LIVE = '/tournaments/tournament-live';
const RINGSIDE = `/operator${LIVE}`;
const SHEET = [
  '순번,링,부별,체급,홍코너,소속,청코너,소속',
  '1,A,남자 일반부,-65kg,김민준,강남복싱,이서준,불꽃복싱',
  '2,A,,,박도윤,마포 챔프 복싱짐,최시우,청솔복싱',
  '3,A,,,1경기 승자,,2경기 승자,',
].join('\n');

function createBoxerScene(name: string, path: string, prepare?: Scene['prepare']): Scene {
  return { name, login: 'boxerkim', path, prepare };
}

function createOperatorScene(name: string, path: string, prepare?: Scene['prepare']): Scene {
  return { name: `operator-${name}`, login: 'operator', path, prepare };
}

async function searchBrackets(page: Page, query: string): Promise<void> {
  await selectTab(page, '대진표');
  await page.getByRole('searchbox').fill(query);
}

defineScenes('tournaments', [
  createBoxerScene('calendar', '/tournaments'),
  {
    name: 'no-favorites',
    login: 'newcomer',
    path: '/tournaments',
    prepare: (page) => pressLastButton(page, /^관심 대회$/),
  },
  createBoxerScene('bouts', LIVE),
  createBoxerScene('offline', LIVE, async (page) => {
    await page.getByTestId('my-bout-card').hover();
    await setOffline(page, true);
    await page.mouse.wheel(0, 520);
  }),
  createBoxerScene('brackets', LIVE, async (page) => {
    await selectTab(page, '대진표');
    await page.mouse.wheel(0, 300);
  }),
  createBoxerScene('finished', '/tournaments/tournament-past', (page) => selectTab(page, '대진표')),
  createBoxerScene('details', '/tournaments/tournament-closing'),
  createBoxerScene('not-found', '/tournaments/unknown'),
  { name: 'guest', login: 'guest', path: LIVE },
  {
    name: 'large-bracket',
    login: 'guest',
    path: LIVE,
    prepare: (page) => searchBrackets(page, '남자 신인부'),
  },
  {
    name: 'small-brackets',
    login: 'member',
    path: LIVE,
    prepare: (page) => searchBrackets(page, '중등부'),
  },
  {
    name: 'claim',
    login: 'member',
    path: LIVE,
    prepare: (page) => pressLastButton(page, /^A링 13경기/),
  },
  createOperatorScene('list', '/operator/tournaments'),
  createOperatorScene('form', '/operator/tournaments/edit?tournamentId=tournament-live'),
  createOperatorScene('ringside', RINGSIDE),
  createOperatorScene('result', RINGSIDE, async (page) => {
    await pressLastButton(page, /^A링 12경기/);
    await pressLastButton(page, /승리$/);
  }),
  createOperatorScene('move', RINGSIDE, async (page) => {
    await pressLastButton(page, /^A링 12경기/);
    await pressLastButton(page, '옮기기');
    await expect(page.getByRole('dialog')).toHaveCount(1);
  }),
  createOperatorScene('bout', RINGSIDE, async (page) => {
    await pressLastButton(page, /^A링 12경기/);
    await pressLastButton(page, '수정');
    await expect(page.getByLabel('선수 이름')).toHaveCount(2);
  }),
  createOperatorScene('new-bout', `${RINGSIDE}/bout`),
  createOperatorScene('bracket', '/operator/tournaments/tournament-upcoming/bracket', (page) =>
    page.getByLabel('출전 선수').fill('김민준, 강남복싱\n이서준, 강남복싱\n박도윤, 청솔복싱'),
  ),
  createOperatorScene('import', '/operator/tournaments/tournament-upcoming/import', (page) =>
    page.getByLabel('표 붙여 넣기').fill(SHEET),
  ),
  createOperatorScene('import-errors', '/operator/tournaments/tournament-upcoming/import', (page) =>
    page.getByLabel('표 붙여 넣기').fill(SHEET.replace('2,A', '1,A').replace('1경기 승자', '')),
  ),
]);

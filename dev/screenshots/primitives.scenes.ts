import { defineScenes } from './defineScenes';
import { openDialog } from './steps';

defineScenes('primitives', [
  {
    name: 'date-picker',
    login: 'member',
    path: '/results/edit',
    prepare: (page) => openDialog(page, /경기 날짜/),
  },
  {
    name: 'time-picker',
    login: 'coach',
    path: '/gyms/gym-gangnam/coach/class',
    prepare: (page) => openDialog(page, /시작/),
  },
  {
    name: 'action-sheet',
    login: 'member',
    path: '/compose',
    prepare: (page) => openDialog(page, /사진 추가/),
  },
  {
    name: 'photo-viewer',
    login: 'guest',
    path: '/posts/post-first-sparring',
    prepare: async (page) => {
      await page.getByRole('button', { name: '사진 1 / 3' }).click();
      await page.getByRole('button', { name: '다음 사진' }).click();
      await page.getByRole('dialog').getByText('2 / 3').waitFor();
    },
  },
]);

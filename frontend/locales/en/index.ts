import { account } from './account';
import { common } from './common';
import { community } from './community';
import { gyms } from './gyms';
import { media } from './media';
import { messages } from './messages';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { profile } from './profile';
import { region } from './region';
import { settings } from './settings';
import { timer } from './timer';
import { tournaments } from './tournaments';
import { training } from './training';
import { ui } from './ui';

export const en = {
  account,
  common,
  community,
  gyms,
  media,
  messages,
  moderation,
  notifications,
  profile,
  region,
  settings,
  timer,
  tournaments,
  training,
  ui,
};

import type { NotificationToggle, Settings } from '../account/settings';
import type { NotificationType } from './notification';

/** `account` cannot be turned off. `registration` is never pushed: the phone alerts locally. */
export type PushCategory = NotificationToggle | 'account' | 'registration';

export const PUSH_CATEGORIES: Record<NotificationType, PushCategory> = {
  mention: 'comments',
  comment: 'comments',
  reply: 'comments',
  follow: 'follows',
  feedback: 'gym',
  membershipRequested: 'gym',
  membershipApproved: 'gym',
  membershipRejected: 'gym',
  membershipRemoved: 'gym',
  gymNotice: 'gym',
  gymRequestApproved: 'gym',
  gymRequestRejected: 'gym',
  coachApproved: 'gym',
  coachRejected: 'gym',
  coachRevoked: 'gym',
  registrationOpened: 'registration',
  registrationClosing: 'registration',
  boutApproaching: 'tournaments',
  contentHidden: 'account',
  contentRemoved: 'account',
  contentRestored: 'account',
  reportDismissed: 'account',
  accountSuspended: 'account',
  accountReinstated: 'account',
  contactAnswered: 'account',
  autoHideAlert: 'account',
  reportOverdue: 'account',
};

export function isPushEnabled(category: PushCategory, toggles: Settings['notifications']): boolean {
  if (category === 'registration') return false;
  return category === 'account' || toggles[category];
}

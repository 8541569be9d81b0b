import type { NotificationType } from '@onetwo/domain/notifications/notification';
import type { IconName } from '../common/Icon';
import type { Tone } from '../theme/colors';

export const NOTIFICATION_STYLES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  mention: { icon: 'alternate-email', tone: 'info' },
  comment: { icon: 'chat-bubble', tone: 'info' },
  reply: { icon: 'reply', tone: 'info' },
  follow: { icon: 'person-add', tone: 'primary' },
  feedback: { icon: 'sports', tone: 'primary' },
  membershipRequested: { icon: 'how-to-reg', tone: 'warning' },
  membershipApproved: { icon: 'verified', tone: 'primary' },
  membershipRejected: { icon: 'person-off', tone: 'neutral' },
  membershipRemoved: { icon: 'person-remove', tone: 'neutral' },
  gymNotice: { icon: 'campaign', tone: 'primary' },
  gymRequestApproved: { icon: 'add-business', tone: 'primary' },
  gymRequestRejected: { icon: 'domain-disabled', tone: 'neutral' },
  coachApproved: { icon: 'verified-user', tone: 'primary' },
  coachRejected: { icon: 'remove-moderator', tone: 'neutral' },
  coachRevoked: { icon: 'remove-moderator', tone: 'warning' },
  registrationOpened: { icon: 'event-available', tone: 'primary' },
  registrationClosing: { icon: 'alarm', tone: 'warning' },
  boutApproaching: { icon: 'sports-mma', tone: 'warning' },
  contentHidden: { icon: 'visibility-off', tone: 'warning' },
  contentRemoved: { icon: 'delete', tone: 'danger' },
  contentRestored: { icon: 'visibility', tone: 'primary' },
  reportDismissed: { icon: 'task-alt', tone: 'primary' },
  accountSuspended: { icon: 'block', tone: 'danger' },
  accountReinstated: { icon: 'lock-open', tone: 'primary' },
  contactAnswered: { icon: 'support-agent', tone: 'info' },
  autoHideAlert: { icon: 'flag', tone: 'warning' },
  reportOverdue: { icon: 'report', tone: 'danger' },
};

import type { Locale } from '../account/settings';
import type { Notification, NotificationType } from './notification';

const ACTOR_PLACEHOLDER = '{actor}';

/** The list in the app and the pushes from the server share these sentences. */
const SENTENCES: Record<NotificationType, Record<Locale, string>> = {
  mention: { ko: '{actor}님이 회원님을 언급했어요.', en: '{actor} mentioned you.' },
  comment: { ko: '{actor}님이 내 글에 댓글을 남겼어요.', en: '{actor} commented on your post.' },
  reply: { ko: '{actor}님이 내 댓글에 답글을 남겼어요.', en: '{actor} replied to your comment.' },
  follow: { ko: '{actor}님이 회원님을 팔로우해요.', en: '{actor} started following you.' },
  feedback: {
    ko: '{actor}님이 운동일지에 피드백을 남겼어요.',
    en: '{actor} left feedback on your training.',
  },
  membershipRequested: {
    ko: '{actor}님이 관원 인증을 신청했어요.',
    en: '{actor} asked to join your gym.',
  },
  membershipApproved: { ko: '관원 인증이 승인됐어요.', en: 'Your gym membership was approved.' },
  membershipRejected: {
    ko: '관원 인증이 승인되지 않았어요.',
    en: 'Your gym membership request was declined.',
  },
  membershipRemoved: { ko: '관원 인증이 해제됐어요.', en: 'Your gym membership has ended.' },
  gymNotice: { ko: '체육관에 새 공지가 올라왔어요.', en: 'Your gym posted a notice.' },
  gymRequestApproved: { ko: '요청한 체육관이 등록됐어요.', en: 'The gym you requested was added.' },
  gymRequestRejected: {
    ko: '요청한 체육관을 등록하지 못했어요.',
    en: "The gym you requested couldn't be added.",
  },
  coachApproved: { ko: '관장님 인증이 승인됐어요.', en: "You're now verified as head coach." },
  coachRejected: {
    ko: '관장님 인증이 승인되지 않았어요.',
    en: 'Your coach application was declined.',
  },
  coachRevoked: { ko: '관장님 권한이 해제됐어요.', en: 'Your head coach role was removed.' },
  registrationOpened: { ko: '관심 대회 접수가 시작됐어요.', en: 'Registration is open.' },
  registrationClosing: {
    ko: '관심 대회 접수가 곧 마감돼요.',
    en: 'Registration closes within a day.',
  },
  boutApproaching: {
    ko: '곧 내 경기 차례예요. 몸을 풀어 두세요.',
    en: 'Your bout is coming up. Time to warm up.',
  },
  contentHidden: {
    ko: '신고가 접수되어 검토하는 동안 내 글이 숨겨졌어요.',
    en: 'Your post was reported and is hidden pending review.',
  },
  contentRemoved: {
    ko: '작성한 내용이 운영 규칙에 따라 삭제됐어요.',
    en: 'Something you wrote was removed for breaking the community rules.',
  },
  contentRestored: {
    ko: '검토가 끝나 작성한 내용이 다시 공개됐어요.',
    en: 'What you wrote was reviewed and is visible again.',
  },
  reportDismissed: {
    ko: '회원님에 대한 신고를 검토했고, 문제가 없었어요.',
    en: 'We reviewed a report about you and found no problem.',
  },
  accountSuspended: { ko: '계정 이용이 정지됐어요.', en: 'Your account was suspended.' },
  accountReinstated: { ko: '계정을 다시 이용할 수 있어요.', en: 'Your account was reinstated.' },
  contactAnswered: { ko: '문의에 답변이 도착했어요.', en: 'We answered your message.' },
  autoHideAlert: {
    ko: '신고가 쌓여 글이 자동으로 숨겨졌어요. 검토해 주세요.',
    en: 'A post was hidden automatically and needs review.',
  },
  reportOverdue: {
    ko: '24시간 넘게 처리되지 않은 신고가 있어요.',
    en: 'A report has been open for over 24 hours.',
  },
};

const FALLBACK_ACTOR_NAMES: Record<Locale, string> = { ko: '어떤 회원', en: 'A member' };
const APP_NAMES: Record<Locale, string> = { ko: '원투', en: 'OneTwo' };
const PHOTO_MESSAGE_TEXTS: Record<Locale, string> = { ko: '사진을 보냈어요.', en: 'Sent a photo.' };

interface PushText {
  title: string;
  body: string;
}

/** Returns the sentence in parts, so that the list can emphasize the actor's nickname. */
export function getNotificationSentence(
  type: NotificationType,
  locale: Locale,
  actorNickname: string | null,
): { actor: string; predicate: string } {
  const sentence = SENTENCES[type][locale];
  if (!sentence.startsWith(ACTOR_PLACEHOLDER)) return { actor: '', predicate: sentence };
  return {
    actor: actorNickname ?? FALLBACK_ACTOR_NAMES[locale],
    predicate: sentence.slice(ACTOR_PLACEHOLDER.length),
  };
}

export function getNotificationPushText(
  { type, subject }: Pick<Notification, 'type' | 'subject'>,
  locale: Locale,
  actorNickname: string | null,
): PushText {
  const { actor, predicate } = getNotificationSentence(type, locale, actorNickname);
  return { title: subject || APP_NAMES[locale], body: actor + predicate };
}

/** Returns a message as one line. `text` is empty for a photo. */
export function getMessagePreview(text: string, locale: Locale): string {
  return text || PHOTO_MESSAGE_TEXTS[locale];
}

interface Visit {
  /** A uid, or `guest`. */
  login: string;
  path: string;
  /** For a route that redirects when it is opened directly: where to start, and what to press. */
  via?: { path: string; buttonNames: string[] };
}

const GYM = '/gyms/gym-gangnam';
const TOURNAMENT = '/operator/tournaments/tournament-upcoming';

function createVisits(login: string, paths: string[]): Visit[] {
  return paths.map((path) => ({ login, path }));
}

/** Every route, with seeded ids and a member who may open it. */
export const VISITS: Visit[] = [
  {
    login: 'guest',
    path: '/sign-up',
    via: { path: '/onboarding', buttonNames: ['카카오 로그인', 'New account'] },
  },
  { login: 'guest', path: '/timer', via: { path: '/routines', buttonNames: ['체육관 기본 시작'] } },
  ...createVisits('guest', ['/onboarding', '/policies/privacy', '/search']),
  ...createVisits('newcomer', [`${GYM}/join`, '/gyms/gym-jeju/claim']),
  ...createVisits('boxerkim', ['/tournaments', '/tournaments/tournament-live', '/messages/member']),
  ...createVisits('member', [
    '/',
    '/compose',
    '/posts/post-first-sparring',
    '/log',
    '/entries/entry-member-0',
    '/entries/edit',
    '/entries/share?entryId=entry-member-1',
    '/routines',
    '/routines/edit?copyOf=bagAndPads',
    '/gyms',
    GYM,
    `${GYM}/members`,
    `${GYM}/notices`,
    '/gyms/request',
    '/gyms/requests',
    '/my',
    '/profile/edit',
    '/results/edit',
    '/members/boxerkim',
    '/members/member/follows',
    '/messages',
    '/notifications',
    '/report?targetType=post&targetId=reported-question&ownerId=boxer-22&revision=0',
    '/settings',
    '/settings/blocked',
    '/settings/contact',
    '/settings/contact/new',
    '/settings/delete-account',
    '/settings/export',
    '/settings/licenses',
    '/settings/messages',
    '/settings/notifications',
  ]),
  ...createVisits('coach', [
    `${GYM}/coach`,
    `${GYM}/coach/class`,
    `${GYM}/coach/notice?noticeId=notice-2`,
    `${GYM}/coach/members/boxerkim`,
    '/gyms/feedback?entryId=entry-member-0',
  ]),
  ...createVisits('operator', [
    '/operator',
    '/operator/actions',
    '/operator/coaches',
    '/operator/contacts',
    '/operator/contacts/contact-0',
    '/operator/gyms',
    '/operator/gyms/gym-gangnam',
    '/operator/gyms/new',
    '/operator/gyms/requests/request-seongsu',
    '/operator/reports',
    '/operator/suspensions',
    '/operator/tournaments',
    '/operator/tournaments/edit?tournamentId=tournament-live',
    '/operator/tournaments/tournament-live',
    `${TOURNAMENT}/bout`,
    `${TOURNAMENT}/bracket`,
    `${TOURNAMENT}/import`,
  ]),
];

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@onetwo/domain/common/durations';
import {
  getReportId,
  type Evidence,
  type ReportReason,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import {
  createComment,
  createContactRequest,
  createPost,
  createReport,
  createTarget,
} from './moderationDocuments';
import { getTimestampBefore, type SeedContext } from './context';
import { createMemberDocuments } from './memberDocuments';

type SeedReport = [reporterId: string, ageMs: number, reason: ReportReason, note?: string];

/** These members exist only to be reported, so that no other area's sample data is affected. */
const REPORTED_MEMBERS = {
  'reported-seller': {
    nickname: '급처글러브',
    bio: '정품 글러브 최저가. 오픈채팅으로 문의 주세요.',
  },
  'reported-heckler': { nickname: '링위의독설가' },
  'reported-suspended': { nickname: '단기감량약', suspended: true },
};

function seedReports(
  context: SeedContext,
  target: ReportTarget,
  content: Partial<Evidence>,
  reports: SeedReport[],
): void {
  for (const [reporterId, ageMs, reason, note = ''] of reports) {
    const path = `reports/${getReportId(reporterId, target)}`;
    const createdAt = getTimestampBefore(context, ageMs);
    context.setDocument(
      path,
      createReport(reporterId, target, { reason, note, createdAt, overdue: ageMs > DAY_MS }),
    );
    context.setDocument(`${path}/evidence/content`, {
      title: '',
      body: '',
      photoKeys: [],
      youtubeId: null,
      ...content,
    });
  }
}

async function seedOpenReports(context: SeedContext): Promise<void> {
  const hiddenPost = await context.firestore.doc('posts/post-hidden-sale').get();
  const advertisement = { title: hiddenPost.get('title'), body: hiddenPost.get('body') };
  seedReports(
    context,
    createTarget('post', hiddenPost.id, hiddenPost.get('authorId')),
    advertisement,
    [
      ['boxer-19', 4 * HOUR_MS, 'spam', '다른 카페에서 본 사기 글이랑 내용이 같아요.'],
      ['boxer-03', 3 * HOUR_MS, 'spam'],
      ['boxer-11', 2 * HOUR_MS, 'impersonation', '정품이 아닌 것 같습니다.'],
    ],
  );

  const insult = { body: '이것도 모르면서 무슨 대회예요. 머리를 너무 맞은 듯. 복싱 접으세요.' };
  const createdAt = getTimestampBefore(context, 30 * HOUR_MS);
  context.setDocument(
    'posts/reported-question',
    createPost('boxer-22', {
      title: '첫 대회 체급은 어떻게 정하나요?',
      body: '평소 68kg인데 -65kg와 -70kg 중에 고민이에요.',
      commentCount: 1,
      createdAt,
    }),
  );
  context.setDocument(
    'posts/reported-question/comments/insult',
    createComment('reported-question', 'reported-heckler', {
      ...insult,
      createdAt,
      threadCreatedAt: createdAt,
    }),
  );
  seedReports(
    context,
    createTarget('comment', 'insult', 'reported-heckler', 'reported-question'),
    insult,
    [
      ['boxer-05', 27 * HOUR_MS, 'abuse', '입문자 글마다 이런 댓글을 달아요.'],
      ['boxer-22', 25 * HOUR_MS, 'abuse'],
    ],
  );

  const { nickname, bio } = REPORTED_MEMBERS['reported-seller'];
  const avatarKey = await context.uploadIllustration('reported-seller', 'gloves');
  context.setDocument('users/reported-seller', { avatarKey }, { merge: true });
  seedReports(
    context,
    createTarget('user', 'reported-seller', 'reported-seller'),
    { title: nickname, body: bio, photoKeys: [avatarKey] },
    [['boxer-14', 40 * MINUTE_MS, 'spam', '쪽지로 계속 판매 링크를 보내요.']],
  );
}

function seedActionLog(context: SeedContext): void {
  const title = '일주일에 8kg 빼는 약 구해 드려요';
  context.setDocument(
    'posts/reported-pills',
    createPost('reported-suspended', {
      title,
      body: '계체 전날 먹으면 바로 빠집니다. 쪽지 주세요.',
      board: 'diet',
      status: 'removed',
      createdAt: getTimestampBefore(context, 3 * DAY_MS),
    }),
  );
  const removedPost = {
    targetType: 'post',
    targetId: 'reported-pills',
    ownerId: 'reported-suspended',
    subject: title,
  };
  const actions = [
    { ...removedPost, type: 'suspend', reportCount: 0 },
    { ...removedPost, type: 'remove', reportCount: 4 },
    {
      targetType: 'user',
      targetId: 'reported-heckler',
      ownerId: 'reported-heckler',
      subject: '',
      type: 'dismiss',
      reportCount: 1,
    },
  ];
  actions.forEach((action, index) =>
    context.setDocument(`moderationActions/action-${index}`, {
      ...action,
      parentId: null,
      operatorId: 'operator',
      createdAt: getTimestampBefore(context, 2 * DAY_MS + index * 7 * MINUTE_MS),
    }),
  );
}

function seedContactRequests(context: SeedContext): void {
  const requests = [
    createContactRequest('reported-suspended', {
      topic: 'appeal',
      body: '문제가 되는 줄 몰랐습니다. 다시는 올리지 않을 테니 정지를 풀어 주세요.',
      createdAt: getTimestampBefore(context, 20 * HOUR_MS),
    }),
    createContactRequest('member', {
      topic: 'suggestion',
      body: '타이머에서 라운드 종료 30초 전에도 소리가 나면 좋겠어요.',
      createdAt: getTimestampBefore(context, 2 * HOUR_MS),
    }),
    createContactRequest('member', {
      body: '대진표에 제 이름은 있는데 내 경기로 표시가 안 돼요.',
      status: 'answered',
      answerText:
        '대진표의 선수를 회원님 계정에 연결해 드렸어요. 이제 대회 화면 맨 위에서 경기 번호와 링을 볼 수 있어요.',
      answeredAt: getTimestampBefore(context, 5 * DAY_MS),
      createdAt: getTimestampBefore(context, 5 * DAY_MS + 3 * HOUR_MS),
    }),
  ];
  requests.forEach((request, index) =>
    context.setDocument(`contactRequests/contact-${index}`, request),
  );
}

export async function seedModeration(context: SeedContext): Promise<void> {
  for (const [uid, options] of Object.entries(REPORTED_MEMBERS)) {
    for (const [path, data] of Object.entries(createMemberDocuments(uid, options)))
      context.setDocument(path, data);
  }
  context.setDocument('users/member/blocks/reported-heckler', {
    blockerId: 'member',
    blockedId: 'reported-heckler',
    createdAt: getTimestampBefore(context, 6 * DAY_MS),
  });
  await seedOpenReports(context);
  seedActionLog(context);
  seedContactRequests(context);
}

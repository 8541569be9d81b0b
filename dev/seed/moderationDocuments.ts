import { getReportId, type ReportTarget } from '@onetwo/domain/moderation/report';

export function createPost(authorId: string, fields: object = {}): object {
  return {
    authorId,
    board: 'beginner',
    title: 'Jab question',
    body: 'How do I keep my guard up?',
    photoKeys: [],
    thumbnailKey: null,
    hasVideo: false,
    regionCode: null,
    poll: null,
    pollVoteCounts: [],
    mentions: [],
    searchTokens: [],
    likeCount: 0,
    commentCount: 0,
    score: 0,
    status: 'visible',
    revision: 0,
    createdAt: new Date(),
    ...fields,
  };
}

export function createComment(postId: string, authorId: string, fields: object = {}): object {
  return {
    postId,
    parentId: null,
    authorId,
    body: 'Tuck your chin.',
    mentions: [],
    likeCount: 0,
    status: 'visible',
    threadCreatedAt: new Date(),
    createdAt: new Date(),
    ...fields,
  };
}

export function createMessage(senderId: string, fields: object = {}): object {
  return { senderId, text: 'Spar on Saturday?', photoKey: null, createdAt: new Date(), ...fields };
}

export function createTarget(
  targetType: ReportTarget['targetType'],
  targetId: string,
  ownerId: string,
  parentId: string | null = null,
): ReportTarget {
  return { targetType, targetId, ownerId, parentId, revision: 0 };
}

export function getReportPath(reporterId: string, target: ReportTarget): string {
  return `reports/${getReportId(reporterId, target)}`;
}

export function createReport(
  reporterId: string,
  target: ReportTarget,
  fields: object = {},
): object {
  return {
    ...target,
    reporterId,
    reason: 'abuse',
    note: '',
    status: 'open',
    overdue: false,
    createdAt: new Date(),
    resolvedAt: null,
    ...fields,
  };
}

export function createContactRequest(requesterId: string, fields: object = {}): object {
  return {
    requesterId,
    topic: 'question',
    body: 'How do I change my gym?',
    status: 'open',
    answerText: null,
    answeredAt: null,
    createdAt: new Date(),
    ...fields,
  };
}

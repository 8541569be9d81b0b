import {
  groupReports,
  isOverdue,
  reportFormSchema,
  REVIEW_DEADLINE_MS,
  type Report,
} from './report';

function createReport(id: string, targetId: string, createdAt: number): Report {
  return {
    id,
    targetId,
    createdAt,
    targetType: 'post',
    parentId: null,
    ownerId: 'author',
    revision: 0,
    reporterId: id,
    reason: 'spam',
    note: '',
    status: 'open',
    overdue: false,
    resolvedAt: null,
  };
}

it('groups reports by target, with the longest wait first', () => {
  const groups = groupReports([
    createReport('a', 'newer', 2),
    createReport('b', 'older', 3),
    createReport('c', 'older', 1),
  ]);
  expect(groups.map(({ reports }) => reports.map(({ id }) => id))).toEqual([['c', 'b'], ['a']]);
});

it('is overdue only after 24 hours', () => {
  expect(isOverdue({ createdAt: 0 }, REVIEW_DEADLINE_MS)).toBe(false);
  expect(isOverdue({ createdAt: 0 }, REVIEW_DEADLINE_MS + 1)).toBe(true);
});

it('needs a note only for the reason "other"', () => {
  expect(reportFormSchema.safeParse({ reason: 'other', note: ' ' }).success).toBe(false);
  expect(reportFormSchema.safeParse({ reason: 'spam', note: ' ' }).success).toBe(true);
});

import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { HOUR_MS } from '../common/durations';
import { createOptionalTextSchema } from '../common/text';
import { getPostPath } from '../community/comment';
import { mediaKeySchema } from '../media/mediaKey';

export const REPORT_NOTE_MAX_LENGTH = 500;
export const AUTO_HIDE_REPORTER_COUNT = 3;
export const REVIEW_DEADLINE_MS = 24 * HOUR_MS;

/** The `reporterId` of a report that the server's content filter files. No account has it. */
export const FILTER_REPORTER_ID = 'contentFilter';

export const reportReasonSchema = z.enum(
  ['abuse', 'spam', 'sexual', 'childSafety', 'dangerous', 'privacy', 'impersonation', 'other'],
  'moderation.errors.reasonRequired',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const targetTypeSchema = z.enum(['post', 'comment', 'user', 'message']);
export type TargetType = z.infer<typeof targetTypeSchema>;

/** What a report or an operator's action is about. */
export const targetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  /** The post of a comment, or the conversation of a message. Otherwise null. */
  parentId: idSchema.nullable(),
  /** The author, the sender or the member. Null if that account has been deleted. */
  ownerId: idSchema.nullable(),
});
export type Target = z.infer<typeof targetSchema>;

/** `revision` is a post's own, so that an edit can be reported anew. Otherwise 0. */
export const reportTargetSchema = targetSchema.extend({ revision: z.int().nonnegative() });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z
  .object({ reason: reportReasonSchema, note: createOptionalTextSchema(REPORT_NOTE_MAX_LENGTH) })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    message: 'moderation.errors.noteRequired',
  });
export type ReportForm = z.infer<typeof reportFormSchema>;

/** `reports/{id}`. */
export const reportSchema = reportTargetSchema.extend({
  id: z.string(),
  /** Null once the reporter's account has been deleted. */
  reporterId: idSchema.nullable(),
  reason: reportReasonSchema,
  note: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  /** Whether the operators have been told that the review deadline passed. */
  overdue: z.boolean(),
  createdAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

/** `reports/{id}/evidence/content`: the content as reported, until the report is resolved. */
export const evidenceSchema = z.object({
  title: z.string(),
  body: z.string(),
  photoKeys: z.array(mediaKeySchema),
  youtubeId: z.string().nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

function getTargetKey({ targetType, parentId, targetId }: Target): string {
  return `${targetType}_${parentId ?? ''}_${targetId}`;
}

/** One id for each reporter, target and revision, so that one person counts once. */
export function getReportId(reporterId: string, target: ReportTarget): string {
  return `${reporterId}_${getTargetKey(target)}_${target.revision}`;
}

/** Returns null for content whose parent was deleted with an account. */
export function getTargetPath({ targetType, targetId, parentId }: Target): string | null {
  switch (targetType) {
    case 'post':
      return `posts/${targetId}`;
    case 'user':
      return `users/${targetId}`;
    case 'comment':
      return parentId && `posts/${parentId}/comments/${targetId}`;
    case 'message':
      return parentId && `conversations/${parentId}/messages/${targetId}`;
  }
}

/** Returns the route that shows the target. A message has none: only its two parties read it. */
export function getTargetRoute({ targetType, targetId, parentId }: Target): string | null {
  switch (targetType) {
    case 'post':
      return getPostPath(targetId);
    case 'user':
      return `/members/${targetId}`;
    case 'comment':
      return parentId && getPostPath(parentId, targetId);
    case 'message':
      return null;
  }
}

export function countReporters(reports: readonly Report[]): number {
  return new Set(reports.map(({ id, reporterId }) => reporterId ?? id)).size;
}

export function isOverdue({ createdAt }: Pick<Report, 'createdAt'>, now: number): boolean {
  return now - createdAt > REVIEW_DEADLINE_MS;
}

export interface ReportGroup {
  key: string;
  target: Target;
  /** The time of the oldest report. */
  createdAt: number;
  /** Oldest first. */
  reports: Report[];
}

/** Groups reports by target, with the group that has waited longest first. */
export function groupReports(reports: readonly Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of [...reports].sort((first, second) => first.createdAt - second.createdAt)) {
    const key = getTargetKey(report);
    const target = targetSchema.parse(report);
    const group = groups.get(key) ?? { key, target, createdAt: report.createdAt, reports: [] };
    group.reports.push(report);
    groups.set(key, group);
  }
  return [...groups.values()];
}

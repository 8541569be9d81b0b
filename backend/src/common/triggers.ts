import { SEOUL_TIME_ZONE } from '@onetwo/domain/common/calendar';
import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ParamsOf } from 'firebase-functions/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { BackendContext } from './context';

/** One write. `before.exists` is false for a creation, and `after.exists` for a deletion. */
export interface DocumentChange<Params> {
  params: Params;
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/** Everything that one area deploys, by name. */
export type FunctionGroup = Record<string, (...parameters: never[]) => unknown>;

/** Defines a retried trigger. Delivery is at least once and unordered: `handler` is idempotent. */
export function defineTrigger<Path extends string>(
  context: BackendContext,
  path: Path,
  handler: (context: BackendContext, change: DocumentChange<ParamsOf<Path>>) => Promise<void>,
): ReturnType<typeof onDocumentWritten<Path>> {
  const options = { document: path, region: FUNCTIONS_REGION, retry: true };
  return onDocumentWritten(options, async ({ params, data }) => {
    if (data) await handler(context, { params, before: data.before, after: data.after });
  });
}

/** Defines a job on a Cloud Scheduler `schedule`, such as `every 15 minutes`, in Seoul time. */
export function defineSchedule(
  context: BackendContext,
  schedule: string,
  handler: (context: BackendContext, now: number) => Promise<void>,
): ScheduleFunction {
  const options = {
    schedule,
    timeZone: SEOUL_TIME_ZONE,
    region: FUNCTIONS_REGION,
    retryCount: 2,
    timeoutSeconds: 540,
  };
  return onSchedule(options, (event) => handler(context, Date.parse(event.scheduleTime)));
}

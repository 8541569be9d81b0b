import type { BackendContext } from '@onetwo/backend/common/context';
import { createFunctions } from '@onetwo/backend/createFunctions';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

function isSchedule(candidate: object): candidate is ScheduleFunction {
  return (candidate as ScheduleFunction).__endpoint.scheduleTrigger !== undefined;
}

/** Runs every scheduled Function once. The emulator runs none. */
export async function runSchedules(context: BackendContext): Promise<void> {
  const functions = Object.values(createFunctions(context)).flatMap(Object.values<object>);
  for (const schedule of functions.filter(isSchedule)) {
    await schedule.run({ scheduleTime: new Date().toISOString() });
  }
}

import * as z from 'zod';
import { defineStoredValue } from './storedValues';

export const REBUILD_RECORD_KEY = 'rebuildRecord';

const rebuildRecordSchema = z.object({ hasLostData: z.boolean() });
export type RebuildRecord = z.infer<typeof rebuildRecordSchema>;

/** Stays in a rebuilt database until the app has dealt with the rebuild, also across launches. */
export const storedRebuildRecord = defineStoredValue(REBUILD_RECORD_KEY, rebuildRecordSchema);

import type { Profile } from '@onetwo/domain/account/profile';
import { getLocalDate } from '@onetwo/domain/common/calendar';
import type { BadgeCode } from '@onetwo/domain/training/badges';
import {
  getDefaultVisibility,
  localEntrySchema,
  visibilitySchema,
  type LocalEntry,
} from '@onetwo/domain/training/entry';
import { defineStoredValue } from '../../lib/database/storedValues';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { createDocumentId } from '../common/documents';
import { readBadgesEarnedOn } from './badges';
import { deleteEntryDraft, listEntryDrafts } from './drafts';
import { listDayEntries, readEntry } from './entries';
import { registerPhotoFiles } from './photoFiles';
import { deleteRecord, saveRecord } from './records';

const DEFAULT_DURATION_MIN = 60;
const lastVisibility = defineStoredValue('lastEntryVisibility', visibilitySchema);

export interface EditorTarget {
  /** A saved entry or a draft. Without it, the editor resumes or starts a new entry. */
  entryId?: string;
  /** Starts a new entry on this date. */
  date?: string;
}

export interface EditorState {
  values: LocalEntry;
  /** What discarding the draft returns to: the saved entry, or a blank one. */
  baseValues: LocalEntry;
  isEdit: boolean;
  hasDraft: boolean;
}

export async function createBlankEntry(
  services: Services,
  profile: Profile | null,
): Promise<LocalEntry> {
  const now = Date.now();
  return {
    id: createDocumentId(services.firestore),
    date: getLocalDate(now),
    durationMin: DEFAULT_DURATION_MIN,
    rows: [],
    sparringRounds: 0,
    notes: '',
    photos: [],
    visibility: getDefaultVisibility({
      lastChoice: await lastVisibility.read(services.databases, profile?.id ?? null),
      isGymMember: (profile?.gymIds.length ?? 0) > 0,
      isSuspended: profile?.suspended ?? false,
    }),
    createdAt: now,
  };
}

/** Returns null if `entryId` names neither an entry nor a draft. */
export async function readEditorState(
  services: Services,
  profile: Profile | null,
  { entryId, date }: EditorTarget,
): Promise<EditorState | null> {
  const [drafts, blankEntry, savedEntry] = await Promise.all([
    listEntryDrafts(services, profile?.id ?? null),
    createBlankEntry(services, profile),
    profile && entryId ? readEntry(services, profile.id, entryId) : null,
  ]);
  const draft = drafts.find(({ values, isEdit }) =>
    entryId ? values.id === entryId : !isEdit && (!date || values.date === date),
  );
  if (entryId && !draft && !savedEntry) return null;

  const baseValues = savedEntry
    ? localEntrySchema.parse(savedEntry)
    : { ...blankEntry, date: date ?? blankEntry.date };
  // A guest cannot choose a visibility, so the member's default applies.
  const draftValues = draft?.isFromGuest
    ? { ...draft.values, visibility: blankEntry.visibility }
    : draft?.values;
  return {
    values: draftValues ?? baseValues,
    baseValues,
    isEdit: savedEntry !== null,
    hasDraft: draft !== undefined,
  };
}

/** Stores `entry` on the device as pending. Returns the badges that it earned. */
export async function saveEntry(
  services: Services,
  uid: string,
  entry: LocalEntry,
): Promise<BadgeCode[]> {
  const database = await services.databases.open(uid);
  const isNewDate = (await listDayEntries(services, uid, entry.date)).length === 0;
  await registerPhotoFiles(database, entry.photos);
  await saveRecord(database, 'entries', localEntrySchema.parse(entry));
  await deleteEntryDraft(services, uid, entry.id).catch((error) =>
    logError(`Deleting draft ${entry.id} failed`, error),
  );
  return isNewDate ? readBadgesEarnedOn(services, uid, entry.date) : [];
}

/** Makes the visibility that the member just chose the default of later entries. */
export function storeVisibilityChoice(
  { databases }: Services,
  uid: string,
  visibility: LocalEntry['visibility'],
): Promise<void> {
  return lastVisibility.write(databases, uid, visibility);
}

export async function deleteEntry(services: Services, uid: string, entryId: string): Promise<void> {
  await deleteEntryDraft(services, uid, entryId);
  await deleteRecord(await services.databases.open(uid), 'entries', entryId);
}

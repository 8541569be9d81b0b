import {
  badgeCodeSchema,
  badgeSchema,
  listEarnedBadges,
  type BadgeCode,
} from '@onetwo/domain/training/badges';
import { collection, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { defineStoredValue } from '../../lib/database/storedValues';
import type { FirebaseClients, Services } from '../../lib/ports';
import { fetchDocuments } from '../common/documents';
import { sendRequest } from '../common/request';
import { listTrainedDates } from './statistics';

/** The badges that the server is known to hold. */
const awardedBadges = defineStoredValue('awardedBadges', badgeCodeSchema.array());

export async function fetchBadgeCodes(
  { firestore }: FirebaseClients,
  uid: string,
): Promise<BadgeCode[]> {
  const badges = await fetchDocuments(collection(firestore, 'users', uid, 'badges'), badgeSchema);
  return badges.map(({ id }) => id);
}

export async function readAwardedBadges(
  { databases }: Services,
  uid: string,
): Promise<BadgeCode[]> {
  return (await awardedBadges.read(databases, uid)) ?? [];
}

/** Includes the badges that unsynced entries earn. */
async function readEarnedBadges(services: Services, uid: string): Promise<BadgeCode[]> {
  const [dates, awardedCodes] = await Promise.all([
    listTrainedDates(services, uid),
    readAwardedBadges(services, uid),
  ]);
  return listEarnedBadges(dates, awardedCodes);
}

/** Returns the badges that only `date` earns, so that entries from a concurrent pull add none. */
export async function readBadgesEarnedOn(
  services: Services,
  uid: string,
  date: string,
): Promise<BadgeCode[]> {
  const [dates, awardedCodes] = await Promise.all([
    listTrainedDates(services, uid),
    readAwardedBadges(services, uid),
  ]);
  const otherCodes = listEarnedBadges(
    dates.filter((otherDate) => otherDate !== date),
    awardedCodes,
  );
  return listEarnedBadges(dates, awardedCodes).filter((code) => !otherCodes.includes(code));
}

/** Uses the network only on a device's first sync and after a badge is earned. */
export async function syncBadges(
  services: Services,
  uid: string,
  onChange: () => void,
): Promise<void> {
  const storedCodes = await awardedBadges.read(services.databases, uid);
  const earnedCodes = await readEarnedBadges(services, uid);
  if (storedCodes?.length === earnedCodes.length) return;

  const serverCodes = await fetchBadgeCodes(services, uid);
  const newCodes = earnedCodes.filter((code) => !serverCodes.includes(code));
  for (const code of newCodes) {
    const reference = doc(services.firestore, 'users', uid, 'badges', code);
    await sendRequest(() => setDoc(reference, { earnedAt: serverTimestamp() }));
  }
  await awardedBadges.write(services.databases, uid, [...serverCodes, ...newCodes]);
  onChange();
}

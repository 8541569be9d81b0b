import { noticeSchema, type Notice } from '@onetwo/domain/gyms/notice';
import { classSlotSchema, type ClassSlot } from '@onetwo/domain/gyms/timetable';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { watchDocuments, type Subscribe } from '../common/documents';

/** Pinned notices first, then the newest. */
export function watchNotices(
  { firestore }: FirebaseClients,
  gymId: string,
  maxCount: number,
): Subscribe<Notice[]> {
  const notices = query(
    collection(firestore, 'gyms', gymId, 'notices'),
    orderBy('isPinned', 'desc'),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return watchDocuments(notices, noticeSchema);
}

export function watchClassSlots(
  { firestore }: FirebaseClients,
  gymId: string,
): Subscribe<ClassSlot[]> {
  return watchDocuments(collection(firestore, 'gyms', gymId, 'classSlots'), classSlotSchema);
}

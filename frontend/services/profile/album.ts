import {
  albumItemSchema,
  albumUploadSchema,
  type AlbumItem,
  type AlbumUpload,
} from '@onetwo/domain/profile/albumItem';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type CollectionReference,
} from 'firebase/firestore';
import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';
import { isPermissionDenied } from '../../lib/errors';
import type { FirebaseClients, Services } from '../../lib/ports';
import { fetchNewestPage, type NewestPage, type PageCursor } from '../common/newestPages';
import { sendRequest } from '../common/request';
import { uploadPhoto, uploadThumbnail } from '../media/photos';

export const storedAlbumUploads = defineStoredValue('albumUploads', z.array(albumUploadSchema));

function getAlbum({ firestore }: FirebaseClients, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'albumItems');
}

/** Rules deny the video query during the owner's tournament mode, which reads as no videos. */
export async function fetchAlbumPage(
  clients: FirebaseClients,
  userId: string,
  kind: AlbumItem['kind'],
  cursor: PageCursor | null,
): Promise<NewestPage<AlbumItem>> {
  const itemsOfKind = query(getAlbum(clients, userId), where('kind', '==', kind));
  try {
    return await fetchNewestPage(itemsOfKind, albumItemSchema, cursor);
  } catch (error) {
    if (kind !== 'video' || !isPermissionDenied(error)) throw error;
    return { items: [], nextCursor: null };
  }
}

function storeAlbumItem(
  clients: FirebaseClients,
  uid: string,
  itemId: string,
  fields: object,
): Promise<void> {
  const reference = doc(getAlbum(clients, uid), itemId);
  return sendRequest(() => setDoc(reference, { ...fields, createdAt: serverTimestamp() }));
}

export async function addAlbumPhoto(
  services: Services,
  uid: string,
  { itemId, photo }: AlbumUpload,
): Promise<void> {
  const [photoKey, thumbnailKey] = await Promise.all([
    uploadPhoto(services, photo),
    uploadThumbnail(services, photo),
  ]);
  await storeAlbumItem(services, uid, itemId, { kind: 'photo', photoKey, thumbnailKey });
}

export function addAlbumVideo(
  clients: FirebaseClients,
  uid: string,
  itemId: string,
  youtubeId: string,
): Promise<void> {
  return storeAlbumItem(clients, uid, itemId, { kind: 'video', youtubeId });
}

export function deleteAlbumItem(
  clients: FirebaseClients,
  uid: string,
  itemId: string,
): Promise<void> {
  return sendRequest(() => deleteDoc(doc(getAlbum(clients, uid), itemId)));
}

import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface MediaStore {
  /** Uploads `bytes` under the signed-in member's prefix and returns the key. */
  put(bytes: Uint8Array<ArrayBuffer>, contentType: 'image/jpeg'): Promise<string>;
  urlFor(key: string): string;
}

export interface ProviderAuthorizer {
  /** Shows the provider's consent page. Resolves with null if the user cancels. */
  authorize(provider: Provider): Promise<AuthorizationGrant | null>;
}

export type SqlValue = string | number | null;

/** The subset of `expo-sqlite`'s asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlDriver {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Rejects on a phone if the file is missing or open. */
  deleteDatabase(name: string): Promise<void>;
}

/** One migrated database for each account, and one for the device and its guest (`uid` null). */
export interface Databases {
  open(uid: string | null): Promise<SqlDatabase>;
  delete(uid: string): Promise<void>;
  /** Calls `listener` after a corrupt database has been rebuilt. Returns its unsubscribe function. */
  subscribeToRebuilds(listener: () => void): () => void;
}

/** Files that outlive the system's cache clean-up, such as a photo that waits for upload. */
export interface FileStore {
  /** Copies the file at `temporaryUri` into the document directory and returns its file name. */
  saveFile(temporaryUri: string): Promise<string>;
  /** Store the name, not the URI: iOS moves the document directory when the app is updated. */
  getUri(fileName: string): string;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(fileName: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Starts with the feature's prefix. Scheduling an id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  fireAt: number;
  /** `timer` rings the round bell. */
  channel: 'alerts' | 'timer';
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Resolves with null on a device that cannot receive pushes. */
  getPushToken(): Promise<PushToken | null>;
  /** Invalidates the token, so that the system delivers no more pushes. */
  deletePushToken(): Promise<void>;
  /** Reports the path of each tapped notification, first the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

export interface ViewCapturer {
  /** Renders `view` to a PNG that is `pixelWidth` wide and returns its URI. */
  captureView(view: View, pixelWidth: number, pixelHeight: number): Promise<string>;
}

export interface Sharer {
  shareImage(uri: string): Promise<void>;
  shareTextFile(fileName: string, text: string, mimeType: string): Promise<void>;
  saveToGallery(uri: string): Promise<'saved' | 'denied'>;
}

export interface VideoEmbedProps {
  youtubeId: string;
  onError: () => void;
}

/** The adapters that an entry point passes to `App`. */
export interface Services extends FirebaseClients {
  mediaStore: MediaStore;
  providerAuthorizer: ProviderAuthorizer;
  databases: Databases;
  fileStore: FileStore;
  notifier: Notifier;
  viewCapturer: ViewCapturer;
  sharer: Sharer;
  /** Fills its parent with YouTube's player. */
  VideoEmbed: ComponentType<VideoEmbedProps>;
}

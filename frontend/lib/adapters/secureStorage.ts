import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { createChunkedStorage } from './chunkedStorage';

/** Keeps Firebase's session in the iOS keychain or the Android keystore. */
export function createSecurePersistence(): Persistence {
  // The default, `WHEN_UNLOCKED`, would fail a token refresh while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const secrets: ReactNativeAsyncStorage = {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
  return getReactNativePersistence(createChunkedStorage(secrets, Storage));
}

import { PROVIDER_ISSUERS } from '@onetwo/domain/oauth/oauth';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import type { ReactElement } from 'react';
import { App } from './App';
import { readAppSettings } from './lib/adapters/appSettings';
import { createDeviceServices } from './lib/adapters/deviceServices';
import { createProviderAuthorizer } from './lib/adapters/providerAuthorizer';
import { createSecurePersistence } from './lib/adapters/secureStorage';
import { createFirebaseClients, createLazyClients } from './lib/firebase';
import { keepFirestoreConnected } from './lib/firestoreReconnection';
import type { Services } from './lib/ports';
import { createSignedUploadStore } from './services/media/signedUploadStore';

const settings = readAppSettings();

const firebaseClients = createLazyClients(() => {
  const app = initializeApp({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const clients = createFirebaseClients(app, createSecurePersistence());
  keepFirestoreConnected(clients.firestore);
  return clients;
});

const services: Services = Object.assign(firebaseClients, {
  ...createDeviceServices(),
  mediaStore: createSignedUploadStore(firebaseClients, settings.EXPO_PUBLIC_MEDIA_URL),
  providerAuthorizer: createProviderAuthorizer({
    callbackUrl: settings.EXPO_PUBLIC_AUTH_CALLBACK_URL,
    issuers: PROVIDER_ISSUERS,
    clientIds: {
      kakao: settings.EXPO_PUBLIC_KAKAO_CLIENT_ID,
      naver: settings.EXPO_PUBLIC_NAVER_CLIENT_ID,
      google: settings.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
      apple: settings.EXPO_PUBLIC_APPLE_CLIENT_ID,
    },
  }),
});

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);

import '@expo/metro-runtime';
import { App } from '@onetwo/frontend/App';
import type { Services } from '@onetwo/frontend/lib/ports';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import type * as PreviewControls from './browser/previewControls';
import type * as BrowserServices from './browser/services';
import type * as PhoneServices from './phoneServices';
import { TestAccountPicker } from './TestAccountPicker';

function registerApp(services: Services): void {
  registerRootComponent(() => (
    <>
      <App services={services} />
      <TestAccountPicker />
    </>
  ));
}

// Each platform loads only its own adapters, because the other's fail when imported.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  const { createBrowserServices }: typeof BrowserServices = require('./browser/services');
  const { applyPreviewControls }: typeof PreviewControls = require('./browser/previewControls');
  const services = createBrowserServices();
  void applyPreviewControls(services).then(() => registerApp(services));
} else {
  const { createPhoneServices }: typeof PhoneServices = require('./phoneServices');
  registerApp(createPhoneServices());
}

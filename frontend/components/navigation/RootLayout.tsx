import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useFirstLaunch } from '../../hooks/account/useFirstLaunch';
import { useSessionSync } from '../../hooks/account/useSessionSync';
import { useSettingsSync } from '../../hooks/account/useSettingsSync';
import { useSignInNavigation } from '../../hooks/account/useSignInNavigation';
import { useGymDirectoryRestore } from '../../hooks/gyms/useGymDirectory';
import { usePhotoRecovery } from '../../hooks/media/usePhotoRecovery';
import { useBlockSync } from '../../hooks/moderation/useBlocks';
import { usePushNotifications } from '../../hooks/notifications/usePushNotifications';
import { useRegistrationAlerts } from '../../hooks/tournaments/useRegistrationAlerts';
import { useDatabaseRecovery } from '../../hooks/training/useDatabaseRecovery';
import { useTimerRestore } from '../../hooks/training/useTimerRestore';
import { useTrainingSync } from '../../hooks/training/useTrainingSync';
import { SignInSheet } from '../account/SignInSheet';
import { ActionSheetHost } from '../common/ActionSheetHost';
import { ConfirmDialogHost } from '../common/ConfirmDialogHost';
import { Deferred } from '../common/Deferred';
import { ScreenLayer } from '../common/SheetLayers';
import { ToastHost } from '../common/ToastHost';
import { ThemeProvider } from '../theme/ThemeProvider';
import { LaunchGate } from './LaunchGate';

// These two are leaves, so that the state of their hooks never renders the navigator again.

function NavigationTasks(): null {
  useFirstLaunch();
  useSignInNavigation();
  useTimerRestore();
  return null;
}

function BackgroundTasks(): null {
  useSessionSync();
  useSettingsSync();
  useBlockSync();
  useTrainingSync();
  useGymDirectoryRestore();
  useDatabaseRecovery();
  usePhotoRecovery();
  useRegistrationAlerts();
  usePushNotifications();
  return null;
}

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ConfirmDialogHost>
            <BottomSheetModalProvider>
              <ScreenLayer>
                <LaunchGate>
                  <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="onboarding" options={{ animation: 'none' }} />
                    <Stack.Screen name="timer" options={{ gestureEnabled: false }} />
                  </Stack>
                </LaunchGate>
              </ScreenLayer>
              <NavigationTasks />
              <Deferred>
                <SignInSheet />
                <ActionSheetHost />
                <BackgroundTasks />
              </Deferred>
            </BottomSheetModalProvider>
          </ConfirmDialogHost>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { usePushNotifications } from '../../hooks/notifications/usePushNotifications';
import { useRegistrationAlerts } from '../../hooks/tournaments/useRegistrationAlerts';
import { useTrainingSync } from '../../hooks/training/useTrainingSync';
import { ActionSheetHost } from '../common/ActionSheetHost';
import { ConfirmDialogHost } from '../common/ConfirmDialogHost';
import { ToastHost } from '../common/ToastHost';
import { ThemeProvider } from '../theme/ThemeProvider';

/** A leaf, so that the state of these hooks never renders the navigator again. */
function BackgroundTasks(): null {
  useTrainingSync();
  useRegistrationAlerts();
  usePushNotifications();
  return null;
}

export function RootLayout(): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <BottomSheetModalProvider>
            <Stack screenOptions={{ headerShown: false }} />
            <ActionSheetHost />
            <BackgroundTasks />
          </BottomSheetModalProvider>
          <ConfirmDialogHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

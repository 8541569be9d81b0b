import { router } from 'expo-router';

/** Goes back, or to the first tab if a link opened this screen with nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

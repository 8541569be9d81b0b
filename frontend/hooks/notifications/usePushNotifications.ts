export function usePushNotifications(): void {
  // PLACEHOLDER
}

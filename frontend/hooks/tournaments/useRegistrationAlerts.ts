export function useRegistrationAlerts(): void {
  // PLACEHOLDER
}

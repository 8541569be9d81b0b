export function useTrainingSync(): void {
  // PLACEHOLDER
}

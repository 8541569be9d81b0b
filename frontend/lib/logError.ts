/** Records a failure that the app recovers from without telling the user. */
export function logError(description: string, error: unknown): void {
  console.warn(`${description}:`, error);
}

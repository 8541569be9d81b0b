/** The translation key of the message that the user sees, such as `account.errors.underage`. */
export type ErrorReason = `${string}.errors.${string}`;

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && /^\w+\.errors\.\w+$/.test(value);
}

/** An expected refusal or failure. `reason` survives the trip from a callable to the app. */
export class AppError extends Error {
  constructor(readonly reason: ErrorReason) {
    super(`Operation failed with reason ${reason}`);
    this.name = 'AppError';
  }
}

/** Shorter than the app's timeout for a callable, which can make three such requests. */
const REQUEST_TIMEOUT_MS = 8000;

/** Fetches with a timeout. Follows no redirect, which would repeat credentials to another host. */
export function fetchWithTimeout(input: string | Request, init?: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(input, { ...init, redirect: 'error', signal });
}

/** Throws without the body or the address, either of which can hold personal data. */
export function assertSuccess(response: Response, operation: string): void {
  if (!response.ok) throw new Error(`${operation} failed with HTTP status ${response.status}`);
}

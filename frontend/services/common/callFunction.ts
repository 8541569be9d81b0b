import { httpsCallable } from 'firebase/functions';
import type { FirebaseClients } from '../../lib/ports';
import { sendRequest } from './request';

/** Longer than a Firestore request's, to allow for a cold start. */
const CALLABLE_TIMEOUT_MS = 30_000;

/** Calls the Function `{area}-{name}`. */
export async function callFunction<Output = void>(
  { functions }: FirebaseClients,
  name: `${string}-${string}`,
  input: object,
): Promise<Output> {
  const callable = httpsCallable<object, Output>(functions, name, { timeout: CALLABLE_TIMEOUT_MS });
  const { data } = await sendRequest(() => callable(input), CALLABLE_TIMEOUT_MS);
  return data;
}

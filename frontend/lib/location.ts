import { MINUTE_MS } from '@onetwo/domain/common/durations';
import type { Position } from '@onetwo/domain/gyms/directory';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pTimeout from 'p-timeout';
import { logError } from './logError';
import type { PermissionStatus } from './ports';

const POSITION_TIMEOUT_MS = 15_000;
const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

type PositionResult =
  | { status: 'granted'; position: Position }
  | { status: 'denied' }
  /** Permission was given, but location services are off or found no position in time. */
  | { status: 'unavailable' };

/** Reads the permission without asking for it. */
export async function getLocationPermission(): Promise<PermissionStatus> {
  return (await getForegroundPermissionsAsync()).status;
}

async function readPosition(): Promise<Position> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** Asks for permission if needed, then reads the position. It must never leave the device. */
export async function requestPosition(): Promise<PositionResult> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return { status: 'denied' };
    const position = await pTimeout(readPosition(), { milliseconds: POSITION_TIMEOUT_MS });
    return { status: 'granted', position };
  } catch (error) {
    logError('Reading the device position failed', error);
    return { status: 'unavailable' };
  }
}

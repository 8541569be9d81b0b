import { AppError, isErrorReason, type ErrorReason } from '@onetwo/domain/common/errors';
import type { ParseKeys, TFunction } from 'i18next';
import { i18n } from './i18n';

const REASONS_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  unavailable: 'common.errors.network',
  'deadline-exceeded': 'common.errors.timeout',
  'permission-denied': 'common.errors.forbidden',
  'not-found': 'common.errors.notFound',
  'auth/network-request-failed': 'common.errors.network',
  'functions/deadline-exceeded': 'common.errors.timeout',
  'functions/internal': 'common.errors.network',
  // HTTP 429 and 502: no instance could take the call.
  'functions/resource-exhausted': 'common.errors.network',
  'functions/unknown': 'common.errors.network',
  'functions/unavailable': 'common.errors.network',
};

/** Classifies an `AppError`, a callable's refusal or a Firebase error. */
export function getErrorReason(error: unknown): ErrorReason {
  if (error instanceof AppError) return error.reason;
  const { code, details } = (error ?? {}) as { code?: string; details?: { reason?: unknown } };
  if (isErrorReason(details?.reason)) return details.reason;
  return REASONS_BY_FIREBASE_CODE[code ?? ''] ?? 'common.errors.unknown';
}

/** Returns whether the same request can succeed once the connection is better. */
export function isConnectionError(error: unknown): boolean {
  return ['common.errors.network', 'common.errors.timeout'].includes(getErrorReason(error));
}

/** Returns whether the rules or a callable refused the caller. */
export function isPermissionDenied(error: unknown): boolean {
  return getErrorReason(error) === 'common.errors.forbidden';
}

/** Translates an error reason or a schema's message, which is one. */
export function translateReason(reason: string, t: TFunction = i18n.t): string {
  const key = isErrorReason(reason) ? (reason as ParseKeys) : 'common.errors.invalidInput';
  return t([key, 'common.errors.unknown']);
}

export function getErrorMessage(error: unknown, t?: TFunction): string {
  return translateReason(getErrorReason(error), t);
}

import { isAxiosError } from 'axios';
import { i18n } from '@/i18n/i18n';
import { resources } from '@/i18n/resources';
import type { Schemas } from './types';

export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Undefined when no response arrived. */
    readonly status?: number
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(error)) return error;
  if (!error.response) return new ApiError('network_error', error.message);
  // A proxy in front of the server answers with its own body.
  const { status, data } = error.response;
  return new ApiError(data?.code ?? 'internal_error', data?.message ?? error.message, status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Sending the same request again may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

/** Each feature translates its own codes, under `errors` in its namespace. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  for (const namespace of Object.keys(resources.en)) {
    const translation: unknown = i18n.getResource(i18n.language, namespace, `errors.${error.code}`);
    if (typeof translation === 'string') return translation;
  }
  return error.message;
}

import { problemSchema, type ProblemCode } from '@lamplit/core';
import { isAxiosError, isCancel } from 'axios';

type ApiFailure = ProblemCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(readonly kind: ApiFailure) {
    super(kind);
  }
}

export const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.kind === 'unauthorized';

export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('timeout');
  if (!isAxiosError(error)) return new ApiError('internal');
  if (!error.response) return new ApiError('offline');
  const stated = problemSchema.safeParse(error.response.data).data?.error.code;
  return new ApiError(stated ?? (error.response.status === 401 ? 'unauthorized' : 'unavailable'));
}

export type ApiErrorKind =
  /** The API answered with an error status. */
  | 'refused'
  | 'timeout'
  | 'unreachable'
  /** Something other than the API answered, such as a captive portal or a proxy. */
  | 'invalidResponse'
  /** Onboarding is not done, so no request was sent. */
  | 'consentRequired';

export class ApiError extends Error {
  /** The HTTP status and the body's stable code. Null unless `kind` is `refused`. */
  readonly status: number | null;
  readonly code: string | null;

  constructor(
    readonly kind: ApiErrorKind,
    refusal?: { status: number; code: string },
  ) {
    super(`API request failed: ${refusal ? `status ${refusal.status}, ${refusal.code}` : kind}`);
    this.name = 'ApiError';
    this.status = refusal?.status ?? null;
    this.code = refusal?.code ?? null;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Every error that the API returns, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  /** The sign-in code is wrong, expired, used, or out of attempts. */
  invalid_code: 400,
  unauthorized: 401,
  /** The receipt is missing, forged, expired or revoked. */
  premium_required: 402,
  display_name_required: 403,
  not_owner: 403,
  challenge_not_found: 404,
  route_not_found: 404,
  challenge_full: 409,
  challenge_final: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  model_failed: 502,
  /** The mail server or the app store did not answer. From /health, the database did not. */
  service_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorResponse {
  /** `message` is for developers. The app chooses its own text by `code`. */
  error: { code: ServerErrorCode; message: string };
}

import { HttpError } from '../http/httpError';

/** One error covers unknown, expired and other users' challenges, so it reveals none of them. */
export function createNotFoundError(
  parameterName: 'challengeId' | 'inviteCode',
  value: string,
): HttpError {
  return new HttpError('challenge_not_found', `No challenge for ${parameterName} ${value}`);
}

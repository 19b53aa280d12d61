import { i18n } from '.';

/** Describes a failed account or challenge request. `code` is an `ApiErrorCode`. */
export function formatRequestError(code: string | undefined): string {
  switch (code) {
    case 'network':
    case 'timeout':
    case 'invalid_response':
      return i18n.t('account.errors.unreachable');
    case 'rate_limited':
      return i18n.t('account.errors.rateLimited');
    default:
      return i18n.t('account.errors.unexpected');
  }
}

import { i18n } from '.';

/** "Yesterday · 32 min · 5.2 km". A null detail is left out. */
export function joinDetails(details: (string | null)[]): string {
  return details.filter(detail => detail !== null).join(i18n.t('common.detailSeparator'));
}

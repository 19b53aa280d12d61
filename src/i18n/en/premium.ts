export const premium = {
  bannerTitle: 'Scan every meal with Premium',
  bannerSubtitle: 'Ad · Stepmint',
} as const;

import type { StatementSection } from '../../../contract/privacy';

export const TERMS_OF_USE: StatementSection[] = [
  {
    title: 'Using Stepmint',
    paragraphs: [
      'Stepmint is for your own, personal use. By using it you agree to these terms. If you are under 18, use it with a parent or guardian’s permission.',
      'Your records are stored only on your phone, so we cannot restore them. Use Export to keep a copy.',
    ],
  },
  {
    title: 'Not medical advice',
    paragraphs: [
      'Stepmint is not a medical device, and does not diagnose, treat or prevent any condition. Talk to a doctor before changing your diet or exercise, above all if you are under 18, pregnant or breastfeeding, or have had an eating disorder.',
      'Steps, calories and trends are estimates. Photo results and coach replies are written by AI and can be wrong, so never rely on them for allergies or medication.',
    ],
  },
  {
    title: 'Premium',
    paragraphs: [
      'Premium is a monthly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy. It renews automatically until you cancel it in your store account, at least 24 hours before it renews. The store handles refunds.',
      'Deleting the app or your account does not cancel Premium. When Premium ends, its features lock and all your records stay.',
      'To prevent automated abuse, photo analysis and the coach share a daily limit that is far above everyday use.',
    ],
  },
  {
    title: 'Playing fair',
    paragraphs: [
      'In challenges, upload only steps that you took, and choose names that are not hateful, harassing or misleading. A challenge’s owner can remove any participant, and you can leave at any time.',
      'Report a name through Contact support. We may remove names, challenges and accounts that break these rules.',
    ],
  },
  {
    title: 'Our responsibility',
    paragraphs: [
      'We work to keep Stepmint accurate and available, but provide it as it is. As far as the law allows, we are not liable for losses that come from using it. Your rights as a consumer are not affected.',
      'When these terms change, the new version appears on this page.',
    ],
  },
];

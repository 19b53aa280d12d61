export interface StatementSection {
  title: string;
  paragraphs: string[];
}

/** Shown by both the app's Privacy screen and the server's /privacy page. */
export const PRIVACY_STATEMENT: StatementSection[] = [
  {
    title: 'Your records stay on your phone',
    paragraphs: [
      'Your steps, meals, photos, workouts, weight, profile and coach chat are stored on your phone, and are left out of cloud backups. Use Export and Import to move them to a new phone.',
      'Stepmint never uses your location. It has no trackers and no ad network, and we never sell your data.',
      'The next four sections list everything that can leave your phone. Each is sent only when you use that feature.',
    ],
  },
  {
    title: 'Photos you ask us to analyse',
    paragraphs: [
      'A smaller copy of the photo, without location data, goes through our server to the AI model that estimates your meal or workout. Our server does not keep the photo or the result.',
    ],
  },
  {
    title: 'Questions for the coach',
    paragraphs: [
      'Your recent messages go through our server to the AI model that writes the reply. Our server does not keep them.',
      'A 14-day summary is attached only if you agree: your steps, calories eaten, weight trend, goals, units and whether you are under 18. You can see exactly what is sent, and stop sharing at any time.',
    ],
  },
  {
    title: 'Challenges with friends',
    paragraphs: [
      'Challenges are the only feature with an account. We store your email address, your display name, your challenges, and your daily step totals for their dates.',
      'People in a challenge see your display name and daily totals, never your email address. Anyone with the invite link sees the challenge’s name and dates, its owner’s display name and how many have joined.',
    ],
  },
  {
    title: 'Support and Premium',
    paragraphs: [
      'A support message and your reply address are emailed to our support team. So is a coach reply that you report.',
      'With Premium, your store receipt goes with photo, coach and support requests, so that we can confirm your subscription. We do not keep it, and we never see your payment details.',
    ],
  },
  {
    title: 'What our server keeps',
    paragraphs: [
      'Only challenge accounts and challenge rows, plus counters that limit abuse. The counters use scrambled keys and expire within a day. Our logs hold no photos, messages, sign-in codes or email addresses.',
      'If you turn on the weigh-in reminder, the app fetches its line of encouragement from our server. That request carries no health data.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Delete all data, in Settings, removes your records from the phone, and your account and challenge rows from our server. You can also delete only the account, in Settings or on our website.',
      'Leaving a challenge removes your steps from it straight away.',
    ],
  },
];

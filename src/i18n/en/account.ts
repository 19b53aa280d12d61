export const account = {
  title: 'Account',
  signedOut: 'Not signed in',
  signedOutMessage:
    'You need an account only for step challenges with friends. Everything else works without one.',
  openChallenges: 'Open Challenges',
  sessionExpired: 'You were signed out. Sign in again to get back to your challenges.',
  storedData:
    'Your account holds your email address, display name and daily step totals for your challenges. Everything else stays on this phone.',
  email: {
    title: 'Walk with friends',
    message: 'Sign in to start or join a challenge.',
    inviteTitle: "You're invited",
    inviteMessage: 'Sign in to see the step challenge and join it.',
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address, like you@example.com.',
    hint: "No password. We'll email you a code.",
    privacyLink: 'Privacy statement',
    submit: 'Email me a code',
  },
  benefits: {
    invite: {
      title: 'One link for everyone',
      detail: 'Up to {{maxCount}} people, on iPhone or Android.',
    },
    leaderboard: { title: 'Follow the race', detail: "See who's ahead, day by day." },
    privacy: {
      title: 'Only totals are shared',
      detail: 'Friends see your display name and daily steps, never your email address.',
    },
  },
  code: {
    title: 'Check your email',
    message: 'We sent a {{length}}-digit code to {{email}}. It works for {{lifetimeMin}} minutes.',
    label: 'Code',
    incomplete: 'Enter the {{length}} digits from the email.',
    refused: 'That code is wrong or has expired. Check it, or send a new one.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Earlier codes no longer work.',
    changeEmail: 'Change email',
  },
  name: {
    title: 'Choose your name',
    message: 'This name appears on leaderboards. You can change it in Settings.',
    label: 'Display name',
    editTitle: 'Change your name',
    editMessage: 'Friends see it on every leaderboard.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      "You stay in your challenges, but your steps aren't added to them until you sign in again.",
    confirm: 'Yes, sign out',
    done: 'Signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "This removes your account and takes you out of every challenge. It can't be undone. The steps, meals and weights on this phone stay.",
    confirm: 'Delete my account',
    done: 'Account deleted',
    sessionExpired: "Couldn't confirm the deletion. Sign in again to check.",
  },
  errors: {
    unreachable: "Couldn't reach Stepmint. Check your connection and try again.",
    rateLimited: 'Too many tries for now. Please try again later.',
    unexpected: "That didn't work. Please try again in a moment.",
  },
} as const;

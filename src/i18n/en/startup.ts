export const startup = {
  loading: 'Opening Stepmint',
  databaseFailedTitle: "Couldn't open your records",
  databaseFailedMessage:
    'Nothing has been deleted. Check that your phone has free space, then try again.',
  renderFailedTitle: 'Something went wrong',
  renderFailedMessage: 'Your records are safe. Please try again.',
} as const;

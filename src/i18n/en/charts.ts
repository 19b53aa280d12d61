export const charts = {
  thousands: '{{value}}k',
  noData: 'No data',
  nextValue: 'Next value',
  previousValue: 'Previous value',
  announcement: '{{title}}: {{value}}',
} as const;

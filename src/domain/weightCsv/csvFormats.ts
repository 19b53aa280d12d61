export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/**
 * Header names in lower case, without units and punctuation. Where a file has several names of one
 * column, the earlier name wins. The empty name stands for a header that is only a unit: "kg".
 */
export const HEADER_NAMES = {
  date: [
    'date',
    'date time',
    'datetime',
    'date and time',
    'measurement date',
    'date of measurement',
    'weigh date',
    'entry date',
    'log date',
    'start date',
    'measured at',
    'recorded at',
    'datum',
    'fecha',
    'data',
    'timestamp',
    'time of measurement',
    'measurement time',
    'start time',
    'start',
    'day',
    'time',
  ],
  time: [
    'time',
    'time of day',
    'time of measurement',
    'measurement time',
    'timestamp',
    'uhrzeit',
    'zeit',
    'heure',
    'hora',
  ],
  weight: [
    'weight',
    'body weight',
    'bodyweight',
    'body mass',
    'weight body mass',
    'scale weight',
    'actual weight',
    'current weight',
    'recorded weight',
    'morning weight',
    'my weight',
    'gewicht',
    'körpergewicht',
    'poids',
    'peso',
    '',
    'recorded',
  ],
  /** A file with several kinds of measurement has these two columns instead of a weight column. */
  metric: ['metric', 'type'],
  value: ['value', 'amount'],
  unit: ['weight unit', 'weight units', 'unit', 'units', 'uom', 'einheit'],
  person: [
    'user',
    'user name',
    'username',
    'person',
    'profile',
    'name',
    'family member',
    'family members',
    'member',
    'nickname',
    'who',
    'benutzer',
    'nom',
    'utilisateur',
    'usuario',
  ],
  note: ['note', 'notes', 'comment', 'comments', 'remarks', 'notiz', 'kommentar', 'commentaire'],
  repetitions: ['reps', 'repetitions', 'sets'],
};

/**
 * date-fns patterns, with a space for any separator. A pattern with an `order` applies only to
 * files in that order. A weekday and a time are removed first.
 */
export const DATE_FORMATS: { pattern: string; order?: DateOrder }[] = [
  { pattern: 'yyyy M d' },
  { pattern: 'yyyyMMdd' },
  { pattern: 'yyyy MMMM d' },
  { pattern: 'd MMMM yyyy' },
  { pattern: 'd MMMM yy' },
  { pattern: 'MMMM d yyyy' },
  { pattern: 'MMMM d yy' },
  { pattern: 'd M yyyy', order: 'dayFirst' },
  { pattern: 'd M yy', order: 'dayFirst' },
  { pattern: 'M d yyyy', order: 'monthFirst' },
  { pattern: 'M d yy', order: 'monthFirst' },
  { pattern: 'yy M d', order: 'yearFirst' },
];

import { parseWeightCsv } from '../parseWeightCsv';

function parseDates(dateTexts, options = {}) {
  return parseWeightCsv(['Date;kg', ...dateTexts.map(text => `${text};82`)].join('\n'), options);
}

it.each([
  '2024-09-25',
  '2024/9/25',
  '20240925',
  '25.09.2024',
  '9/25/2024',
  '25/09/24',
  '9/25/24 7:05 PM',
  '25-Sep-24',
  '25 September 2024',
  'Sep 25, 2024 at 7:05\u202fa.m.',
  'Wednesday, Sept. 25th, 2024',
  '2024-09-25 23:59:59',
  '2024-09-25T23:30:00-08:00',
  '2024-09-25 00:30:00 +0800',
  '2024-09-25T00:00:00.000Z',
  '2024. 9. 25.',
  '1727258400',
  '1727258400000',
])('reads the date "%s"', text => {
  expect(parseDates([text]).entries).toEqual([{ date: '2024-09-25', kg: 82 }]);
});

it.each([
  [0, 'Z'],
  [23, 'Z'],
  [0, ' +0000'],
  [23, '+00:00'],
])('gives a UTC instant at local hour %s, marked "%s", its local date', (hour, zone) => {
  const { entries } = parseDates([
    new Date(2024, 8, 25, hour, 20).toISOString().replace('Z', zone),
  ]);

  expect(entries[0].date).toBe('2024-09-25');
});

it.each([
  '2023-02-29',
  '31/04/2024',
  '25 Sep',
  '25.09',
  'Sep 9-15',
  '25 Okt 2024',
  '45560',
  'Average',
])('skips the date "%s"', value => {
  expect(parseDates([value]).skippedRows).toEqual([
    { lineNumber: 2, value, reason: 'invalidDate' },
  ]);
});

it("reads Samsung Health's times as UTC", () => {
  const text = 'start_time,weight,time_offset\n2024-09-24 22:30:00.000,82,UTC+0200';

  expect(parseWeightCsv(text, { unit: 'kg' }).entries[0].date).toBe('2024-09-25');
});

it('reads the year 99 as 1999', () => {
  expect(parseDates(['25-Sep-99']).entries[0].date).toBe('1999-09-25');
});

it('skips a date after today', () => {
  const { skippedRows } = parseDates(['2024-01-05', '2024-01-06'], { today: '2024-01-05' });

  expect(skippedRows).toEqual([{ lineNumber: 3, value: '2024-01-06', reason: 'futureDate' }]);
});

it('asks for the date order with a date that shows the difference', () => {
  expect(parseDates(['01/01/2024', '01/02/2024'])).toEqual({
    status: 'needsOption',
    option: 'dateOrder',
    example: { lineNumber: 3, value: '01/02/2024' },
    choices: [
      { dateOrder: 'dayFirst', date: '2024-02-01' },
      { dateOrder: 'monthFirst', date: '2024-01-02' },
    ],
  });
});

it('applies the given date order', () => {
  expect(parseDates(['01/02/2024'], { dateOrder: 'monthFirst' }).entries[0].date).toBe(
    '2024-01-02',
  );
});

it('infers the date order from another row', () => {
  expect(parseDates(['01/02/24', '13/02/24']).entries[0].date).toBe('2024-02-01');
});

it('asks for the date order when rows contradict each other', () => {
  expect(parseDates(['13/01/2024', '01/14/2024', '01/02/2024']).option).toBe('dateOrder');
});

it('asks whether a two-digit year comes first', () => {
  expect(parseDates(['24-01-05', '24-01-06']).choices).toEqual([
    { dateOrder: 'dayFirst', date: '2005-01-24' },
    { dateOrder: 'yearFirst', date: '2024-01-05' },
  ]);
});

it.each([
  ['oldest first', 'Date,kg\n2024-01-05,81\n2024-01-05,82\n2024-01-06,80'],
  ['newest first', 'Date,kg\n2024-01-06,80\n2024-01-05,82\n2024-01-05,81'],
  ['with AM and PM', 'Date,kg\n2024-01-05 1:00 PM,82\n2024-01-05 11:00 AM,81'],
  ['with 12 AM', 'Date,kg\n2024-01-05 6:00 AM,82\n2024-01-05 12:30 AM,81'],
  ['with a time column', 'Time,Date,kg\n19:00,2024-01-05,82\n7:00,2024-01-05,81'],
  ['with dotted times', 'Date,Time,kg\n2024-01-05,19.00,82\n2024-01-05,7.00,81'],
])("keeps a date's latest reading in a file %s", (_, text) => {
  expect(parseWeightCsv(text).entries[0]).toEqual({ date: '2024-01-05', kg: 82 });
});

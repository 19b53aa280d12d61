import { parseWeightCsv } from '../parseWeightCsv';

it.each([
  ["the app's own export", 'date,weight_kg\n2024-01-05,82.5\n'],
  ['a byte order mark and CRLF', '\ufeff"Date",Weight (kg)\r\n2024-01-05,82.5\r\n'],
  ['CR line endings', 'Date,Weight (kg)\r2024-01-05,82.5'],
  ['semicolons and a decimal comma', 'Datum;Gewicht in kg\n2024-01-05;82,5'],
  ['tabs', 'Date\tWeight [kg]\n2024-01-05\t82,5'],
  ['a sep= line', 'sep=;\nDate;kg\n2024-01-05;82,5'],
  ['a quoted decimal comma', '"Date","Weight (kg)"\n"2024-01-05","82,5"'],
  ['spaces after commas', '"Date", "Weight (kg)"\n"2024-01-05", "82.5"'],
  ['title and blank rows', 'My weight, 2024\n\nDate,Weight (kg)\n,\n\n2024-01-05,82.5'],
  ['a trailing delimiter', 'Date,Weight (kg)\n2024-01-05,82.5,'],
  ['other masses first', 'Goal weight (kg),Fat mass (kg),Weight (kg),Date\n75,21,82.5,2024-01-05'],
  ['a goal in brackets', 'Date,Weight (goal),Weight (kg)\n2024-01-05,75,82.5'],
  ['a change column', 'Date,Weight +/- (kg),Weight (kg)\n2024-01-05,21,82.5'],
  ['full-width characters', 'Date,Weight（kg）\n2024-01-05,８２．５'],
  ['a weekday column', 'Day,Date,Weight (kg)\nFriday,2024-01-05,82.5'],
  ['a column for each unit', 'Date,WeightPounds,WeightKg\n2024-01-05,181.9,82.5'],
  ['a date on a row of its own', 'Time,Weight,BMI,\n" 2024 Jan 5",\n5:07 AM,82.5 kg,25.1,'],
  ['another table below', 'Date,Weight (kg)\n2024-01-05,82.5\n\nDate,Calories In\n2024-01-06,350'],
  ["Happy Scale's columns", 'Date,Recorded,Moving Average\n2024-01-05,82.5 kg,83.1 kg'],
  ["Health Auto Export's columns", 'Date/Time,Weight & Body Mass (kg)\n2024-01-05 00:00:00,82.5'],
  ["QS Access's columns", 'Start,Finish,Weight (kg)\n05-Jan-2024 00:00,06-Jan-2024 00:00,82.5'],
  [
    "Cronometer's row for each metric",
    'Day,Metric,Unit,Amount\n2024-01-05,Weight (Withings),kg,82.5\n2024-01-05,Lean Body Mass,kg,61',
  ],
  [
    "Apple Health's record type",
    'type,startDate,unit,value\nHKQuantityTypeIdentifierBodyMass,2024-01-05 07:00:00 +0100,kg,82.5',
  ],
  ["Google Fit's columns", 'Date,Max weight (kg),Average weight (kg)\n2024-01-05,83,82.5'],
  ['an average beside the weight', 'Date,Average weight (kg),kg\n2024-01-05,83,82.5'],
  ["Lose It's deleted entries", 'Date,kg,Deleted\n2024-01-05,82.5,false\n2024-01-06,28.5,true'],
  ['another table above', 'Date,Calories In\n2024-01-06,350\n\nDate,kg\n2024-01-05,82.5'],
  ['a type beside the weight', 'Date,Type,Weight (kg)\n2024-01-05,Manual,82.5'],
])('reads a file with %s', (_, text) => {
  expect(parseWeightCsv(text)).toEqual({
    status: 'parsed',
    entries: [{ date: '2024-01-05', kg: 82.5 }],
    skippedRows: [],
  });
});

it('follows a second header with other columns', () => {
  const { entries } = parseWeightCsv(
    'Date,kg,BMI\n2024-01-05,82,25\nDate,BMI,kg\n2024-01-06,25,83',
  );

  expect(entries.map(entry => entry.kg)).toEqual([82, 83]);
});

it.each([
  ['emptyFile', ' \n'],
  ['fileTooLarge', 'x'.repeat(5_000_001)],
  ['fileTooLarge', 'x\n'.repeat(25_001)],
  ['notUtf8Text', Buffer.from('Date,kg\n2024-01-05,82', 'utf16le').toString()],
  ['noDateColumn', '2024-01-05,82.5'],
  ['noDateColumn', 'x'.repeat(5_000_000)],
  ['noDateColumn', ','.repeat(5_000_000)],
  ['noWeightColumn', 'Date,Goal weight\n2024-01-05,75'],
  ['severalPeople', 'Date,User,kg\n2024-01-05,Ana,62\n2024-01-06,Ben,82'],
  ['severalPeople', 'Date,Weight,Weight\n2024-01-05,62,82'],
  ['severalPeople', 'Time,Family Members,WEIGHT (kg)\n2024-01-05,Ana,62\n2024-01-06,Ben,82'],
  ['workoutLog', 'Date,Exercise,Weight,Sets\n2024-01-05,Squat,100,3'],
  ['workoutLog', 'Date,Exercise,Weight,Reps\n2024-01-05,Squat,100,5'],
  ['noValidRows', 'Date,Weight\n'],
])('fails with the cause %s', (cause, text) => {
  expect(parseWeightCsv(text)).toMatchObject({ status: 'failed', cause });
});

it('reads a file of 25,000 lines that ends in a line break', () => {
  expect(parseWeightCsv(`Date,kg\n${'2024-01-05,82\n'.repeat(24_999)}`).status).toBe('parsed');
});

it('names the line of an unclosed quote', () => {
  const result = parseWeightCsv('Date,kg,Note\n2024-01-05,82,"late\n2024-01-06,83,');

  expect(result).toEqual({ status: 'failed', cause: 'brokenQuotes', lineNumber: 2 });
});

it.each([
  'Date,kg\n2024-01-05,82,5',
  'Date,kg,Note\n2024-01-05,82,5,',
  'Date,kg,Note\n2024-01-05,82,5',
])('skips an unquoted decimal comma in %j', text => {
  expect(parseWeightCsv(text).skippedRows).toMatchObject([
    { lineNumber: 2, reason: 'extraColumns' },
  ]);
});

it('counts blank lines and line breaks inside quotes in a line number', () => {
  const { skippedRows } = parseWeightCsv('Date,kg,Note\n\n2024-01-05,82,"a\nb"\n2024-01-06,n/a,');

  expect(skippedRows).toEqual([{ lineNumber: 5, value: 'n/a', reason: 'invalidWeight' }]);
});

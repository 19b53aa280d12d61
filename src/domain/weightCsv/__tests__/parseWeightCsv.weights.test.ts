import { parseWeightCsv } from '../parseWeightCsv';

function parseWeight(header, value, options = {}) {
  return parseWeightCsv(`Date;${header}\n2024-01-05;${value}`, options);
}

it.each([
  ['Weight (lbs)', '172'],
  ['Weight', '172 lb'],
  ['Weight (kg)', '172 lbs'],
  ['Weight;Unit', '172;Pounds'],
  ['Weight', '78,018kg'],
  ['weight grams', '78018'],
  ['Weight', '12 st 4 lb'],
  ['Weight', '12st4'],
  ['Weight (st lb)', '12:4'],
  ['Stone;Pounds', '12;4'],
  ['Weight (st);Weight (lb)', '12.3;172'],
])('reads "%s" of "%s" as 78.02 kg', (header, value) => {
  expect(parseWeight(header, value).entries[0].kg).toBeCloseTo(78.02);
});

it('asks for the unit when the file states none', () => {
  expect(parseWeight('Weight', '93.2')).toEqual({
    status: 'needsOption',
    option: 'unit',
    example: { lineNumber: 2, value: '93.2' },
  });
});

it('asks for the unit when the header allows either', () => {
  expect(parseWeight('Weight (kg/lb)', '150').option).toBe('unit');
});

it('applies the given unit', () => {
  expect(parseWeight('Weight', '172', { unit: 'lb' }).entries[0].kg).toBeCloseTo(78.02);
});

it("prefers the file's unit to the given one", () => {
  expect(parseWeight('Weight (kg)', '82', { unit: 'lb' }).entries[0].kg).toBe(82);
});

it.each([20, 400])('accepts the limit of %s kg', kg => {
  expect(parseWeight('kg', kg).entries[0].kg).toBe(kg);
});

it.each([
  ['19.9', 'weightOutOfRange'],
  ['400.1', 'weightOutOfRange'],
  ['0', 'weightOutOfRange'],
  ['-82', 'invalidWeight'],
  ['82 5', 'invalidWeight'],
  ['25 %', 'invalidWeight'],
  ['12 st 15 lb', 'invalidWeight'],
  ['12.4 st', 'ambiguousStones'],
  ['', 'missingWeight'],
])('skips the weight "%s" as %s', (value, reason) => {
  expect(parseWeight('kg;Note', `${value};gym`).skippedRows).toEqual([
    { lineNumber: 2, value, reason },
  ]);
});

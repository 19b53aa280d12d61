import { parseDecimal, parseInteger, parseWithinLimits } from '../numbers';

describe('parseDecimal', () => {
  it.each([
    ['82,5', 82.5],
    [' 82.5 ', 82.5],
    ['82.', 82],
    [',5', 0.5],
    ['0,250', 0.25],
    ['８２．５', 82.5],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it('rejects the ambiguous "1,250"', () => {
    expect(parseDecimal('1,250')).toBeNull();
  });

  it.each(['', 'abc', '-3', '1e3', '1.2.3', '.'])('rejects "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseInteger', () => {
  it.each(['1250', '1,250', '1.250', '1 250', '1\u202f250', "1'250"])(
    'parses "%s" as 1250',
    text => {
      expect(parseInteger(text)).toBe(1250);
    },
  );

  it.each(['12.5', '', 'abc', '-3', '1,25', '1,250.000'])('rejects "%s"', text => {
    expect(parseInteger(text)).toBeNull();
  });
});

describe('parseWithinLimits', () => {
  const limits = { min: 20, max: 400, decimalCount: 1 };

  it.each([
    ['20', 20],
    ['400', 400],
  ])('accepts the bound "%s"', (text, expected) => {
    expect(parseWithinLimits(text, limits)).toBe(expected);
  });

  it.each(['19.9', '400.1'])('rejects "%s", outside the limits', text => {
    expect(parseWithinLimits(text, limits)).toBeNull();
  });

  it('rejects a decimal when the limits allow none', () => {
    expect(parseWithinLimits('30.5', { ...limits, decimalCount: 0 })).toBeNull();
  });
});

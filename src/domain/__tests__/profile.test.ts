import { createDefaultProfile, estimateStrideCm, getStrideCm } from '../profile';

describe('createDefaultProfile', () => {
  it('uses lb, mi, inches and Sunday in the US', () => {
    expect(createDefaultProfile('US')).toMatchObject({
      weightUnit: 'lb',
      distanceUnit: 'mi',
      lengthUnit: 'in',
      weekStartDay: 0,
    });
  });

  it('uses kg, km, cm and Monday elsewhere', () => {
    expect(createDefaultProfile('DE')).toMatchObject({
      weightUnit: 'kg',
      distanceUnit: 'km',
      lengthUnit: 'cm',
      weekStartDay: 1,
    });
  });
});

describe('stride', () => {
  it.each([
    ['male', 83],
    ['female', 82.6],
    [null, 82.8],
  ])('at 200 cm and sex %s is %d cm', (sex, expected) => {
    expect(estimateStrideCm({ heightCm: 200, sex })).toBeCloseTo(expected);
  });

  it('is 70 cm without a height', () => {
    expect(estimateStrideCm({ heightCm: null, sex: 'male' })).toBe(70);
  });

  it("is the user's own value once they set one", () => {
    const profile = { ...createDefaultProfile('DE'), heightCm: 200, customStrideCm: 75 };

    expect(getStrideCm(profile)).toBe(75);
  });
});

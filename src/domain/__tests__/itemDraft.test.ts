import { createTestItem } from '../../test-utils/meals';
import {
  changeDraftGrams,
  changeDraftKcal,
  changeDraftMacro,
  createItemDraft,
  parseDraft,
} from '../itemDraft';

const rice = createItemDraft(
  createTestItem({ grams: 200, kcal: 300, proteinG: 6, portionLabel: '1 cup' }),
);

describe('changing grams', () => {
  it('halves 300 kcal when 200 g becomes 100 g', () => {
    expect(changeDraftGrams(rice, '100').kcalText).toBe('150');
  });

  it('rescales the macros', () => {
    expect(parseDraft(changeDraftGrams(rice, '100'), '').proteinG).toBe(3);
  });

  it('shows a rescaled macro with one decimal', () => {
    expect(changeDraftGrams(rice, '111').macroTexts.proteinG).toBe('3.3');
  });

  it('scales from a macro that the user corrected', () => {
    const draft = changeDraftMacro(rice, 'proteinG', '10');

    expect(parseDraft(changeDraftGrams(draft, '100'), '').proteinG).toBe(5);
  });

  it('drops the portion label', () => {
    expect(parseDraft(changeDraftGrams(rice, '100'), '').portionLabel).toBeNull();
  });

  it('accumulates no rounding error over keystrokes', () => {
    const draft = ['20', '2', '', '0', '1', '10', '100'].reduce(changeDraftGrams, rice);

    expect(draft.kcalText).toBe('150');
  });

  it('scales from kcal that the user corrected', () => {
    expect(changeDraftGrams(changeDraftKcal(rice, '400'), '100').kcalText).toBe('200');
  });

  it('keeps the kcal of an item that had no weight', () => {
    const draft = createItemDraft(createTestItem({ grams: null, kcal: 300 }));

    expect(changeDraftGrams(draft, '100').kcalText).toBe('300');
  });

  it('reads a decimal comma', () => {
    expect(parseDraft(changeDraftGrams(rice, '82,5'), '').grams).toBe(82.5);
  });
});

describe('parseDraft', () => {
  it.each([
    ['0', 0],
    ['1,250', 1250],
    ['5000', 5000],
  ])('accepts "%s" kcal', (kcalText, expectedKcal) => {
    expect(parseDraft(changeDraftKcal(rice, kcalText), '').kcal).toBe(expectedKcal);
  });

  it.each(['', '5001', '-3', '12.5', 'abc'])('refuses "%s" kcal', kcalText => {
    expect(parseDraft(changeDraftKcal(rice, kcalText), '')).toBeNull();
  });

  it.each(['5001', 'abc'])('refuses "%s" grams', gramsText => {
    expect(parseDraft(changeDraftGrams(rice, gramsText), '')).toBeNull();
  });

  it.each([
    ['12,5', 12.5],
    ['0', 0],
    [' ', null],
  ])('reads "%s" g of protein as %p', (text, expectedGrams) => {
    expect(parseDraft(changeDraftMacro(rice, 'proteinG', text), '').proteinG).toBe(expectedGrams);
  });

  it.each(['5001', '-3', 'abc'])('refuses "%s" g of fat', text => {
    expect(parseDraft(changeDraftMacro(rice, 'fatG', text), '')).toBeNull();
  });

  it('gives an unnamed item the default name', () => {
    expect(parseDraft({ ...rice, name: '  ' }, 'Quick add').name).toBe('Quick add');
  });
});

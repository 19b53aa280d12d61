import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { toLocalDate } from '../../../domain/dates';
import {
  createItemDraft,
  isEmptyDraft,
  type ItemDraft,
  parseDraft,
} from '../../../domain/itemDraft';
import { type CandidateItem, EMPTY_ITEM, type Meal } from '../../../domain/meals';

function createRow(item: CandidateItem) {
  return { id: createUuid(), draft: createItemDraft(item) };
}

/** Reads its arguments once, so an analysis that arrives later never overwrites the user's edits. */
export function useMealForm(storedMeal: Meal, addedItems: CandidateItem[]) {
  const { t } = useTranslation();
  const [initialMeal] = useState(storedMeal);
  const [initialRows] = useState(() => {
    const items = [...storedMeal.items, ...addedItems];
    return (items.length > 0 ? items : [EMPTY_ITEM]).map(createRow);
  });
  const [rows, setRows] = useState(initialRows);
  const [pickedAtMs, setPickedAtMs] = useState<number | null>(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [areMacrosShown, setAreMacrosShown] = useState(
    initialRows.every(row => isEmptyDraft(row.draft)),
  );

  const filledRows = rows.filter(row => !isEmptyDraft(row.draft));
  const meal: Meal = {
    ...initialMeal,
    ...(pickedAtMs !== null && { date: toLocalDate(pickedAtMs), eatenAtMs: pickedAtMs }),
    source: initialMeal.status === 'complete' ? initialMeal.source : 'manual',
    status: 'complete',
    items: filledRows.flatMap(row => parseDraft(row.draft, t('food.defaultItemName')) ?? []),
  };
  const isValid = meal.items.length > 0 && meal.items.length === filledRows.length;
  const errorKey = filledRows.length === 0 ? 'food.review.noItems' : 'food.review.invalidItems';

  return {
    /** The meal as edited, with its valid items. */
    meal,
    rows,
    hasStoredItems: initialMeal.items.length > 0,
    hasUnsavedChanges: rows !== initialRows || pickedAtMs !== null,
    areErrorsShown,
    areMacrosShown,
    error: areErrorsShown && !isValid ? t(errorKey) : null,
    setPickedAtMs,
    showMacros: () => setAreMacrosShown(true),
    addItems: (items: CandidateItem[]) => setRows([...filledRows, ...items.map(createRow)]),
    changeRow: (id: string, draft: ItemDraft) =>
      setRows(rows.map(row => (row.id === id ? { id, draft } : row))),
    removeRow: (id: string) => setRows(rows.filter(row => row.id !== id)),
    /** Shows every error, and returns whether `meal` can be saved. */
    validateForm() {
      setAreErrorsShown(!isValid);
      return isValid;
    },
  };
}

export type MealFormState = ReturnType<typeof useMealForm>;

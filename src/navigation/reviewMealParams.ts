import type { LocalDate } from '../domain/dates';
import type { CandidateItem } from '../domain/meals';

export type ReviewMealParams = {
  /** The stored meal to edit. If there is none, Save creates a meal with this id. */
  mealId: string;
  /** The date of a meal that is not stored yet. The default is today. */
  date?: LocalDate;
  /** Listed after the meal's stored items. */
  addedItems?: CandidateItem[];
  /** The photo was just taken and analysed, so discarding the review deletes the meal. */
  isNewPhoto?: boolean;
};

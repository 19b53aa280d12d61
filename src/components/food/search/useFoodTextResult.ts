import { useEffect, useState } from 'react';
import { type FoodTextResult, interpretFoodText } from '../../../domain/foods/interpretFoodText';
import { loadFoodIndex } from '../../../domain/foods/loadFoodIndex';
import { useDependencies } from '../../../hooks/useDependencies';

/** Keeps the previous result until the next one is ready, and is null before the first. */
export function useFoodTextResult(text: string): FoodTextResult | null {
  const { locale } = useDependencies();
  const [result, setResult] = useState<FoodTextResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // A number needs no index, but "Log 2 kcal" must not stay on screen while "2 eggs" waits for it.
    loadFoodIndex()
      .then(() => interpretFoodText(text, locale.getCountryCode()))
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [text, locale]);

  return result;
}

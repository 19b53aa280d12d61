import { useEffect, useState } from 'react';
import { type FoodTextResult, interpretFoodText } from '../../../domain/foods/interpretFoodText';
import { loadFoodIndex } from '../../../domain/foods/loadFoodIndex';

/** Keeps the previous result until the next one is ready, and is null before the first. */
export function useFoodTextResult(text: string): FoodTextResult | null {
  const [result, setResult] = useState<FoodTextResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // A number needs no index, but "Log 2 kcal" must not stay on screen while "2 eggs" waits for it.
    loadFoodIndex()
      .then(() => interpretFoodText(text))
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [text]);

  return result;
}

import { useEffect, useState } from 'react';
import { type FoodTextResult, interpretFoodText } from '../../../domain/foods/interpretFoodText';

/** Keeps the previous result until the next one is ready, and is null before the first. */
export function useFoodTextResult(text: string): FoodTextResult | null {
  const [result, setResult] = useState<FoodTextResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    interpretFoodText(text).then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [text]);

  return result;
}

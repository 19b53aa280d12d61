import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { RootStackParamList } from '../navigation/routes';
import { useIsPremium } from '../store/hooks';

/**
 * Returns a function that runs `action` for a Premium user. A free user gets the Paywall, and
 * `action` runs if they come back from it with Premium.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const pendingActionRef = useRef<(() => unknown) | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (isPremium) {
      pendingAction?.();
    }
  }, [isFocused, isPremium]);

  return (paywallParams: RootStackParamList['Paywall'], action: () => unknown) => {
    if (isPremium) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('Paywall', paywallParams);
    }
  };
}

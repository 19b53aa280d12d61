import { useDispatch, useSelector } from 'react-redux';
import type { LocalDate } from '../domain/dates';
import type { Profile } from '../domain/profile';
import type { AppDispatch, RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useProfile(): Profile {
  return useAppSelector(state => state.profile);
}

/** Returns the local date, and renders again at midnight. */
export function useToday(): LocalDate {
  return useAppSelector(state => state.device.today);
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.device.isOnline);
}

export function useIsPremium(): boolean {
  return useAppSelector(state => state.entitlement !== null);
}

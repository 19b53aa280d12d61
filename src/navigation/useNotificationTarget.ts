import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { notificationTargetOpened } from '../store/slices/notificationTargetSlice';

/** Opens the screen of a pressed notification. */
export function useNotificationTarget(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const target = useAppSelector(state => state.notificationTarget);

  useEffect(() => {
    if (target === null) {
      return;
    }
    dispatch(notificationTargetOpened());
    if (target === 'today') {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    } else {
      navigation.navigate('Weight', { isLogSheetOpen: true });
    }
  }, [dispatch, navigation, target]);
}

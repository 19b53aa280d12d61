import { RefreshControl } from 'react-native-gesture-handler';
import { colors } from '../../theme';
import type { RefreshState } from './useRefreshState';

/** Not a component: a scroll view clones its `refreshControl` element to add its own props. */
export function renderRefreshControl({ isRefreshing, startRefresh }: RefreshState) {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceVariant}
    />
  );
}

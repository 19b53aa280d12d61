import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { NoWorkouts } from '../../components/activity/NoWorkouts';
import { WorkoutList } from '../../components/activity/WorkoutList';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useListWorkoutPagesInfiniteQuery } from '../../store/endpoints/workoutEndpoints';

export function ActivityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pagesQuery = useListWorkoutPagesInfiniteQuery();
  const { data, fetchNextPage, hasNextPage, isError } = pagesQuery;
  const weeks = data?.pages.flatMap(page => page.weeks) ?? [];
  const addWorkout = () => navigation.navigate('WorkoutForm');

  const header = (
    <TabHeader title={t('activity.title')}>
      <Button label={t('activity.addWorkout')} icon={Plus} isCompact onPress={addWorkout} />
    </TabHeader>
  );

  if (weeks.length === 0) {
    return (
      <Screen isTab header={header}>
        {data && !isError ? (
          <NoWorkouts onAddWorkout={addWorkout} />
        ) : (
          <QueryFallback query={pagesQuery} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isTab isScrollable={false} header={header}>
      <WorkoutList
        weeks={weeks}
        footer={hasNextPage || isError ? <QueryFallback query={pagesQuery} /> : null}
        onEndReached={() => hasNextPage && !isError && fetchNextPage()}
      />
    </Screen>
  );
}

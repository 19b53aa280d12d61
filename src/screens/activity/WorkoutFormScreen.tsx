import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { WorkoutForm } from '../../components/activity/WorkoutForm';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetWorkoutQuery } from '../../store/endpoints/workoutEndpoints';

export function WorkoutFormScreen({ route }: ScreenProps<'WorkoutForm'>) {
  const { t } = useTranslation();
  const workoutId = route.params?.workoutId;
  const workoutQuery = useGetWorkoutQuery(workoutId ?? skipToken);

  if (workoutId !== undefined && workoutQuery.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('activity.form.editTitle')} exit="close" />}>
        <QueryFallback query={workoutQuery} />
      </Screen>
    );
  }
  return <WorkoutForm storedWorkout={workoutQuery.data} />;
}

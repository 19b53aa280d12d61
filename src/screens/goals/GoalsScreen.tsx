import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgesCard } from '../../components/goals/BadgesCard';
import { GoalEditorSheet } from '../../components/goals/GoalEditorSheet';
import { WeeklyChallengeCard } from '../../components/goals/WeeklyChallengeCard';
import { ListCard } from '../../components/ListCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { BADGE_CODES } from '../../domain/badges';
import type { GoalName } from '../../domain/goals';
import { formatKcal, formatNumber } from '../../i18n/formatNumbers';
import { useGetGoalProgressQuery } from '../../store/endpoints/goalEndpoints';
import { useProfile, useToday } from '../../store/hooks';

export function GoalsScreen() {
  const { t } = useTranslation();
  const { stepGoal, weeklyStepGoal, kcalTarget } = useProfile();
  const [editedGoalName, setEditedGoalName] = useState<GoalName | null>(null);
  const progressQuery = useGetGoalProgressQuery(useToday());
  const progress = progressQuery.data;

  return (
    <Screen header={<ScreenHeader title={t('goals.title')} />}>
      {progress ? (
        <>
          <WeeklyChallengeCard progress={progress} />
          <ListCard>
            <SettingsRow
              icon={Footprints}
              color="primary"
              title={t('goals.stepGoal.title')}
              value={formatNumber(stepGoal)}
              onPress={() => setEditedGoalName('stepGoal')}
            />
            <SettingsRow
              icon={CalendarDays}
              color="primary"
              title={t('goals.weeklyStepGoal.title')}
              value={formatNumber(weeklyStepGoal)}
              onPress={() => setEditedGoalName('weeklyStepGoal')}
            />
            <SettingsRow
              icon={Utensils}
              color="food"
              title={t('goals.kcalTarget.title')}
              value={formatKcal(kcalTarget)}
              onPress={() => setEditedGoalName('kcalTarget')}
            />
          </ListCard>
          <SectionHeader
            title={t('goals.badges')}
            detail={t('goals.earnedCount', {
              earnedCount: progress.badges.length,
              badgeCount: BADGE_CODES.length,
            })}
          />
          <BadgesCard progress={progress} />
        </>
      ) : (
        <QueryFallback query={progressQuery} />
      )}
      {editedGoalName && (
        <GoalEditorSheet goalName={editedGoalName} onClose={() => setEditedGoalName(null)} />
      )}
    </Screen>
  );
}

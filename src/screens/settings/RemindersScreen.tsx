import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { NextReminderCard } from '../../components/reminders/NextReminderCard';
import { NotificationPermissionCard } from '../../components/reminders/NotificationPermissionCard';
import { NudgeNotice } from '../../components/reminders/NudgeNotice';
import { NudgeSettingsCard } from '../../components/reminders/NudgeSettingsCard';
import { WeighInSettingsCard } from '../../components/reminders/WeighInSettingsCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { SectionHeader } from '../../components/SectionHeader';
import {
  useGetReminderOverviewQuery,
  useUpdateReminderSettingsMutation,
} from '../../store/endpoints/reminderEndpoints';

export function RemindersScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useGetReminderOverviewQuery(undefined, { skip: !isFocused });
  const [updateSettings, { isError }] = useUpdateReminderSettingsMutation();
  const overview = query.data;

  return (
    <Screen
      header={<ScreenHeader title={t('reminders.title')} />}
      footer={isError && <Notice message={t('common.saveFailed')} />}
    >
      {overview ? (
        <>
          {overview.permissionStatus === 'granted' ? (
            <NextReminderCard reminder={overview.nextReminder} />
          ) : (
            <NotificationPermissionCard status={overview.permissionStatus} />
          )}

          <SectionHeader title={t('reminders.nudgeSettings.section')} />
          <NudgeSettingsCard settings={overview.settings} onChange={updateSettings} />
          <NudgeNotice overview={overview} />

          <SectionHeader title={t('reminders.weighInSettings.section')} />
          <WeighInSettingsCard
            time={overview.settings.weighInTime}
            onChange={weighInTime => updateSettings({ weighInTime })}
          />
          <SectionFootnote text={t('reminders.weighInSettings.footnote')} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

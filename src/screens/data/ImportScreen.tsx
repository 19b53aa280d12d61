import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BackupPreview } from '../../components/data/BackupPreview';
import { ImportChoice } from '../../components/data/ImportChoice';
import { ImportFailure } from '../../components/data/ImportFailure';
import { WeightCsvImport } from '../../components/data/WeightCsvImport';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BACKUP_ERROR_CODES } from '../../domain/backup/backupError';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import {
  useDeleteImportFilesMutation,
  usePickBackupMutation,
  usePickWeightCsvMutation,
} from '../../store/endpoints/dataEndpoints';
import {
  useRequestMotionPermissionMutation,
  useRequestNotificationPermissionMutation,
} from '../../store/endpoints/permissionEndpoints';
import { useProfile } from '../../store/hooks';
import { colors } from '../../theme';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isOnboarded } = useProfile();
  const [pickBackup, backupPick] = usePickBackupMutation();
  const [pickWeightCsv, csvPick] = usePickWeightCsvMutation();
  const [deleteImportFiles] = useDeleteImportFilesMutation();
  const [requestMotionPermission] = useRequestMotionPermissionMutation();
  const [requestNotificationPermission] = useRequestNotificationPermissionMutation();

  useEffect(() => {
    return () => {
      deleteImportFiles();
    };
  }, [deleteImportFiles]);

  function clearPickedFile() {
    backupPick.reset();
    csvPick.reset();
  }

  // The user can leave while a long import runs.
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function finishBackupImport() {
    showToast({ message: t('data.backup.done') });
    if (isOnboarded) {
      closeScreen();
    } else {
      // The restored profile has ended onboarding before its permissions page.
      await requestMotionPermission();
      await requestNotificationPermission();
    }
  }

  function finishWeightImport(weightCount: number) {
    showToast({ message: t('data.weights.done', { count: weightCount }) });
    closeScreen();
  }

  const pickError = backupPick.error ?? csvPick.error;
  if (pickError) {
    const cause = BACKUP_ERROR_CODES.find(code => code === pickError.code) ?? 'unreadableFile';
    return <ImportFailure failure={{ cause }} onChooseAnother={clearPickedFile} />;
  }
  if (backupPick.data) {
    return (
      <BackupPreview
        backup={backupPick.data}
        onImported={finishBackupImport}
        onChooseAnother={clearPickedFile}
      />
    );
  }
  if (csvPick.data) {
    return (
      <WeightCsvImport
        file={csvPick.data}
        onImported={finishWeightImport}
        onChooseAnother={clearPickedFile}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('settings.import')} />}>
      {backupPick.isLoading || csvPick.isLoading ? (
        <EmptyState
          illustration={<ActivityIndicator aria-hidden size="large" color={colors.primary} />}
          title={t('data.import.readingTitle')}
          message={t('data.import.readingMessage')}
        />
      ) : (
        <ImportChoice onPickBackup={pickBackup} onPickWeightCsv={pickWeightCsv} />
      )}
    </Screen>
  );
}

import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatDates';
import type { PickedBackup } from '../../services/backup/pickBackup';
import { useImportBackupMutation } from '../../store/endpoints/dataEndpoints';
import { useProfile } from '../../store/hooks';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SectionFootnote } from '../SectionFootnote';
import { SectionHeader } from '../SectionHeader';
import { ToggleSwitch } from '../ToggleSwitch';
import { ImportPage } from './ImportPage';
import { IntroCard } from './IntroCard';
import { RecordCountsCard } from './RecordCountsCard';

interface Props {
  backup: PickedBackup;
  onImported: () => void;
  onChooseAnother: () => void;
}

export function BackupPreview({ backup, onImported, onChooseAnother }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'data.backup' });
  const { isOnboarded } = useProfile();
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(!backup.hasCustomSettings);
  const [importBackup, { isError }] = useImportBackupMutation();
  const { missingPhotoCount } = backup.content;

  async function confirmImport() {
    const { error } = await importBackup({ backup: backup.content, shouldRestoreSettings });
    if (!error) {
      onImported();
    }
  }

  return (
    <ImportPage
      onChooseAnother={onChooseAnother}
      action={
        <>
          {isError && <Notice message={t('failed')} />}
          <Button label={t('confirm')} onPress={confirmImport} />
        </>
      }
    >
      <IntroCard
        icon={FileArchive}
        title={backup.fileName}
        message={t('exportDate', { date: formatDate(backup.exportDate, 'monthDayYear') })}
      />
      {missingPhotoCount > 0 && (
        <Notice color="achievement" message={t('missingPhotos', { count: missingPhotoCount })} />
      )}
      {isOnboarded && (
        <ListCard>
          <ListRow
            title={t('restoreSettings')}
            subtitle={t('restoreSettingsMessage')}
            trailing={
              <ToggleSwitch
                label={t('restoreSettings')}
                isOn={shouldRestoreSettings}
                onChange={setShouldRestoreSettings}
              />
            }
          />
        </ListCard>
      )}
      <SectionHeader title={t('contents')} detail={t('photos', { count: backup.photoCount })} />
      <RecordCountsCard counts={backup.recordCounts} />
      <SectionFootnote text={t('note')} />
    </ImportPage>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ExportProgressCard } from '../../components/data/ExportProgressCard';
import { IntroCard } from '../../components/data/IntroCard';
import { StoredRecordCounts } from '../../components/data/StoredRecordCounts';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { SectionHeader } from '../../components/SectionHeader';
import type { ExportProgress } from '../../services/backup/exportBackup';
import { useExportBackupMutation } from '../../store/endpoints/dataEndpoints';

export function ExportScreen() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [exportBackup, { isError, isSuccess }] = useExportBackupMutation();

  async function startExport() {
    await exportBackup(setProgress);
    setProgress(null);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.export')} />}
      footer={
        <>
          {progress && <ExportProgressCard progress={progress} />}
          {isError && <Notice message={t('data.export.failed')} />}
          {isSuccess && (
            <Notice icon={CircleCheck} color="primary" message={t('data.export.done')} />
          )}
          <Button label={t('data.export.start')} icon={Upload} onPress={startExport} />
        </>
      }
    >
      <IntroCard
        icon={FileArchive}
        title={t('data.export.title')}
        message={t('data.export.message')}
      />
      <SectionHeader title={t('data.export.contents')} />
      <StoredRecordCounts />
      <SectionFootnote text={t('data.export.note')} />
    </Screen>
  );
}

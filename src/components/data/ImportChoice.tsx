import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Send from 'lucide-react-native/icons/send';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionFootnote } from '../SectionFootnote';
import { SectionHeader } from '../SectionHeader';
import { IMPORT_LIMITS } from './importLimits';
import { IntroCard } from './IntroCard';

const NEW_PHONE_STEPS = [
  { name: 'export', icon: Upload },
  { name: 'send', icon: Send },
  { name: 'import', icon: FolderOpen },
] as const;

interface Props {
  onPickBackup: () => void;
  onPickWeightCsv: () => void;
}

export function ImportChoice({ onPickBackup, onPickWeightCsv }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'data.import' });

  return (
    <>
      <IntroCard icon={Download} title={t('title')} message={t('message')} />
      <SectionHeader title={t('choose')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={FileArchive} color="primary" />}
          title={t('backupTitle')}
          subtitle={t('backupMessage', IMPORT_LIMITS)}
          onPress={onPickBackup}
        />
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} color="weight" />}
          title={t('weightsTitle')}
          subtitle={t('weightsMessage', IMPORT_LIMITS)}
          onPress={onPickWeightCsv}
        />
      </ListCard>
      <SectionFootnote text={t('note')} />
      <SectionHeader title={t('newPhone')} />
      <ListCard>
        {NEW_PHONE_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} color="textSecondary" />}
            title={t(`newPhoneSteps.${name}.title`)}
            subtitle={t(`newPhoneSteps.${name}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

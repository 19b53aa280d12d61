import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SkippedRow } from '../../domain/weightCsv/weightCsvResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { data } from '../../i18n/en/data';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { IMPORT_LIMITS } from './importLimits';
import { ImportPage } from './ImportPage';
import { SkippedCsvRow } from './SkippedCsvRow';

const MAX_EXAMPLE_ROW_COUNT = 3;

interface Props {
  failure: {
    cause: keyof typeof data.import.causes;
    lineNumber?: number;
    skippedRows?: SkippedRow[];
  };
  onChooseAnother: () => void;
}

export function ImportFailure({ failure, onChooseAnother }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'data.import' });
  const { cause, lineNumber = 0, skippedRows = [] } = failure;
  const causeText = t(`causes.${cause}`, { ...IMPORT_LIMITS, lineNumber });
  useAnnouncement(t('failedTitle'));

  return (
    <ImportPage onChooseAnother={onChooseAnother}>
      <EmptyState
        illustration={<IconTile icon={FileX} color="error" size={64} />}
        title={t('failedTitle')}
        message={t('failedMessage', { cause: causeText })}
      >
        {skippedRows.length > 0 && (
          <View style={styles.examples}>
            <ListCard>
              {skippedRows.slice(0, MAX_EXAMPLE_ROW_COUNT).map(row => (
                <SkippedCsvRow key={row.lineNumber} row={row} />
              ))}
            </ListCard>
          </View>
        )}
      </EmptyState>
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  examples: { alignSelf: 'stretch' },
});

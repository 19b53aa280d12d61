import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ExportProgress } from '../../services/backup/exportBackup';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

interface Props {
  progress: ExportProgress;
}

export function ExportProgressCard({ progress: { stage, fraction } }: Props) {
  const { t } = useTranslation();
  const stageLabel = t(`data.export.stages.${stage}`);
  useAnnouncement(stageLabel);

  return (
    <Card tint="primary" style={styles.card}>
      <View accessible style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.stage}>
          {stageLabel}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {t('data.export.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md },
  stage: { flex: 1 },
});

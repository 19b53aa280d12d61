import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { formatKcal } from '../../i18n/formatNumbers';
import type { StepSourceStatus } from '../../platform/stepSource';
import { useRequestMotionPermissionMutation } from '../../store/endpoints/permissionEndpoints';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { GoalsLinkRow } from './GoalsLinkRow';
import { MAX_RING_FONT_SCALE, StepRing } from './StepRing';

interface Props {
  status: Exclude<StepSourceStatus, 'granted'>;
  activeKcal: number;
}

export function StepsOffCard({ status, activeKcal }: Props) {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const [requestPermission] = useRequestMotionPermissionMutation();

  return (
    <Card isLarge tint={status === 'undetermined' ? 'hero' : undefined} style={styles.card}>
      <GoalsLinkRow>
        {activeKcal > 0 && (
          <Pill
            icon={Flame}
            color="primary"
            label={t('today.workoutKcal', { kcal: formatKcal(activeKcal) })}
          />
        )}
      </GoalsLinkRow>
      <StepRing fraction={0}>
        <Footprints size={30} color={colors.textTertiary} />
        <AppText
          variant={status === 'denied' ? 'metric' : 'heading'}
          align="center"
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
          style={styles.title}
        >
          {t(`today.stepsOff.${status}.title`)}
        </AppText>
      </StepRing>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t(`today.stepsOff.${status}.message`)}
      </AppText>
      {status === 'denied' && (
        <Button
          isCompact
          label={t('common.openSettings')}
          onPress={() => links.openSystemSettings()}
        />
      )}
      {status === 'undetermined' && (
        <Button isCompact label={t('today.stepsOff.allow')} onPress={() => requestPermission()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.lg },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 280, marginVertical: spacing.betweenCards },
});

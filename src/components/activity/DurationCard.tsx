import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DURATION_LIMITS, stepDuration } from '../../domain/workouts';
import { useFontScale } from '../../hooks/useFontScale';
import type { NumberFieldState } from '../../hooks/useNumberField';
import { formatMinutes } from '../../i18n/formatWorkouts';
import { spacing, textVariants } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { NumberField } from '../NumberField';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60];
const FIELD_WIDTH = 140;

interface Props {
  field: NumberFieldState;
}

export function DurationCard({ field }: Props) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const setDuration = (durationMin: number) => field.setText(String(durationMin));

  return (
    <Card style={styles.card}>
      <AppText aria-hidden variant="label" color="textTertiary" align="center">
        {t('activity.duration')}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('activity.form.shorter')}
          isDisabled={field.value === DURATION_LIMITS.min}
          onPress={() => setDuration(stepDuration(field.value ?? 0, -1))}
        />
        <NumberField
          label={t('activity.duration')}
          field={field}
          isLabelHidden
          isMessageHidden
          style={[styles.field, { maxWidth: FIELD_WIDTH * fontScale }]}
          inputStyle={styles.input}
        />
        <IconButton
          icon={Plus}
          label={t('activity.form.longer')}
          isDisabled={field.value === DURATION_LIMITS.max}
          onPress={() => setDuration(stepDuration(field.value ?? 0, 1))}
        />
      </View>
      {field.error !== null && <Notice message={field.error} />}
      <View role="radiogroup" aria-label={t('activity.form.presets')} style={styles.presets}>
        {PRESET_DURATIONS_MIN.map(durationMin => (
          <Chip
            key={durationMin}
            label={formatMinutes(durationMin)}
            isSelected={field.value === durationMin}
            onPress={() => setDuration(durationMin)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.insideCard,
  },
  field: { flex: 1 },
  input: { fontSize: textVariants.largeTitle.fontSize, fontWeight: '700', textAlign: 'center' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

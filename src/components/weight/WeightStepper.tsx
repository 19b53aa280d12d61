import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { spacing, textVariants } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { NumberField } from '../NumberField';
import type { WeightFieldState } from './useWeightField';

/** The digits are large already, and five of them must fit between the buttons. */
const MAX_FONT_SCALE = 1.25;

interface Props {
  label: string;
  isLabelHidden?: boolean;
  field: WeightFieldState;
  /** In the user's unit. */
  step: number;
}

export function WeightStepper({ label, isLabelHidden = false, field, step }: Props) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();

  function applyStep(signedStep: number) {
    haptics.playFeedback('selection');
    field.applyStep(signedStep);
  }

  return (
    <View style={styles.stepper}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textSecondary" align="center">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t('weight.form.decrease', { step })}
          color="textPrimary"
          onPress={() => applyStep(-step)}
        />
        <NumberField
          label={label}
          isLabelHidden
          isMessageHidden
          field={field}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon={Plus}
          label={t('weight.form.increase', { step })}
          color="textPrimary"
          onPress={() => applyStep(step)}
        />
      </View>
      <AppText
        variant="caption"
        color={field.error === null ? 'textTertiary' : 'error'}
        align="center"
      >
        {field.error ?? field.hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 6, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  field: { flex: 1, maxWidth: 172 },
  input: {
    minHeight: 64,
    fontSize: textVariants.largeTitle.fontSize,
    fontWeight: textVariants.largeTitle.fontWeight,
    textAlign: 'center',
  },
});

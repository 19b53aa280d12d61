import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { NumberField } from '../NumberField';
import type { BodyForm } from './useBodyForm';

const SEX_OPTIONS = ['female', 'male', null] as const;

interface Props {
  form: BodyForm;
}

export function BodyFields({ form }: Props) {
  const { t } = useTranslation();
  const { birthYear, centimetres, feet, inches } = form.fields;

  return (
    <>
      {form.lengthUnit === 'cm' ? (
        <NumberField label={t('settings.profile.height')} field={centimetres} />
      ) : (
        <View style={styles.row}>
          <NumberField label={t('settings.profile.height')} field={feet} style={styles.half} />
          <NumberField
            label={t('settings.profile.heightInches')}
            field={inches}
            style={styles.half}
          />
        </View>
      )}
      <NumberField label={t('settings.profile.birthYear')} field={birthYear} />
      <View style={styles.sexField}>
        <AppText variant="captionStrong" color="textSecondary">
          {t('settings.profile.sex')}
        </AppText>
        <View role="radiogroup" aria-label={t('settings.profile.sex')} style={styles.row}>
          {SEX_OPTIONS.map(sex => (
            <Chip
              key={sex}
              label={t(`settings.profile.${sex ?? 'unspecified'}`)}
              isSelected={form.values.sex === sex}
              onPress={() => form.setSex(sex)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flex: 1 },
  sexField: { gap: 6 },
});

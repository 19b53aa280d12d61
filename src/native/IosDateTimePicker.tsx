import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import type { DateTimePickerProps } from '../platform/device';
import { colors } from '../theme';

export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant="dark"
        accentColor={colors.primary}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

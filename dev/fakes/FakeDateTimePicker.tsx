import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/platform/device';

const FIELDS = {
  date: { label: 'Date (YYYY-MM-DD)', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time (HH:MM)', pattern: 'HH:mm' },
};

/** Takes the value as text. It ignores the date limits, so that tests reach the app's own checks. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(format(value, pattern));
  const parsedValue = parse(text, pattern, value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextField label={label} value={text} onChangeText={setText} />
      <Button
        label="Done"
        isDisabled={!isValid(parsedValue)}
        onPress={() => onConfirm(parsedValue)}
      />
    </BottomSheet>
  );
}

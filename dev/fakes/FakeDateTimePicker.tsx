import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/platform/device';

export const PICKER_FIELDS = {
  date: { label: 'Picked date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Picked time', pattern: 'HH:mm' },
};

interface FieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

interface Props extends DateTimePickerProps {
  renderField?: (fieldProps: FieldProps) => ReactNode;
}

function renderTextField(fieldProps: FieldProps) {
  return <TextField {...fieldProps} />;
}

/** Takes the value as text. It ignores the date limits, so that tests reach the app's own checks. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
  renderField = renderTextField,
}: Props) {
  const { label, pattern } = PICKER_FIELDS[mode];
  const [typedTextByMode, setTypedTextByMode] = useState<{ date?: string; time?: string }>({});
  const text = typedTextByMode[mode] ?? format(value, pattern);
  const parsedValue = parse(text, pattern, value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      {renderField({
        label,
        value: text,
        onChangeText: nextText => setTypedTextByMode({ [mode]: nextText }),
      })}
      <Button
        label="Done"
        isDisabled={!isValid(parsedValue)}
        onPress={() => onConfirm(parsedValue)}
      />
    </BottomSheet>
  );
}

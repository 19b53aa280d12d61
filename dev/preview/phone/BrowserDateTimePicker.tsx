import { format } from 'date-fns/format';
import type { DateTimePickerProps } from '../../../src/platform/device';
import { FakeDateTimePicker, PICKER_FIELDS } from '../../fakes/FakeDateTimePicker';

/** The fake picker's sheet, with the browser's own date or time input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, minimumDate, maximumDate } = props;
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, PICKER_FIELDS.date.pattern) : undefined;

  return (
    <FakeDateTimePicker
      {...props}
      renderField={({ label, value, onChangeText }) => (
        <input
          className="date-time-input"
          type={mode}
          aria-label={label}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          value={value}
          onChange={event => onChangeText(event.target.value)}
        />
      )}
    />
  );
}

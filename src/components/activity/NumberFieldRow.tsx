import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import type { NumberFieldState } from '../../hooks/useNumberField';
import { spacing } from '../../theme';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { NumberField } from '../NumberField';

const FIELD_WIDTH = 112;

interface Props {
  label: string;
  detail: string;
  field: NumberFieldState;
  /** Shown below the row. */
  children?: ReactNode;
}

export function NumberFieldRow({ label, detail, field, children }: Props) {
  const fontScale = useFontScale();

  return (
    <>
      <ListRow
        title={label}
        subtitle={detail}
        trailing={
          <NumberField
            label={label}
            field={field}
            isLabelHidden
            isMessageHidden
            style={[styles.field, { width: FIELD_WIDTH * fontScale }]}
            inputStyle={styles.input}
          />
        }
      />
      {field.error !== null && (
        <View style={styles.error}>
          <Notice message={field.error} />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '52%' },
  input: { fontWeight: '700', textAlign: 'right' },
  error: { paddingBottom: spacing.md },
});

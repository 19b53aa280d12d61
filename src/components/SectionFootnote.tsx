import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  text: string;
}

/** An explanation below a card or control. */
export function SectionFootnote({ text }: Props) {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});

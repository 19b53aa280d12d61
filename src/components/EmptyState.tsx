import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  /** Usually an `IconTile` of size 64. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty, error or success state of a screen or card. */
export function EmptyState({ illustration, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 300, gap: spacing.sm },
});

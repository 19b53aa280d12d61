import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A line above the title. */
  overline?: string;
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: Props) {
  return (
    <View style={styles.header}>
      <View>
        {overline !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 66,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.xs,
    paddingBottom: spacing.betweenCards,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: Props) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textTertiary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, titleColor, subtitle, leading, value, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textTertiary} />)}
    </>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTint, radius, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { CardGradient } from './CardGradient';

interface Props {
  children: ReactNode;
  /** The colour of the card's glow and border. `hero` adds the green gradient. */
  tint?: ColorName | 'hero';
  /** Hero and chart cards have the larger radius. */
  isLarge?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, isLarge = tint === 'hero', onPress, style }: Props) {
  const borderColor = tint ? getTint(tint === 'hero' ? 'primary' : tint, 0.2) : colors.border;
  const cardStyle = [styles.card, isLarge && styles.large, { borderColor }, style];
  const content = (
    <>
      {tint && <CardGradient tint={tint} />}
      {children}
    </>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={cardStyle}>
      {content}
    </AppPressable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.insideCard,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  large: { borderRadius: radius.hero },
});

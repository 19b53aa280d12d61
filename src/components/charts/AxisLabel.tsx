import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

const BOX_WIDTH = 80;
const BOX_HEIGHT = 20;
const ANCHOR_OFFSETS = { left: 0, center: BOX_WIDTH / 2, right: BOX_WIDTH };
/** Larger labels would overlap. The tooltip gives each value at the full text size. */
const MAX_FONT_SCALE = 1.2;

interface Props {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  /** The part of the text that is at `x`. */
  align: keyof typeof ANCHOR_OFFSETS;
  color?: ColorName;
}

export function AxisLabel({ text, x, y, align, color = 'textTertiary' }: Props) {
  return (
    <View style={[styles.box, { left: x - ANCHOR_OFFSETS[align], top: y - BOX_HEIGHT / 2 }]}>
      <AppText
        variant="footnote"
        color={color}
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', width: BOX_WIDTH, height: BOX_HEIGHT, justifyContent: 'center' },
});

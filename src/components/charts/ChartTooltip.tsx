import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radius, spacing } from '../../theme';
import { clamp } from '../../utils/math';
import { AppText } from '../AppText';
import type { ChartMark } from './useChartInspection';
import type { ChartLayout } from './useChartLayout';

const MARKER_SIZE = 10;
const MARKER_GAP = 10;

interface Props {
  layout: ChartLayout;
  mark: ChartMark;
}

export function ChartTooltip({ layout, mark }: Props) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { title, value } = mark.getTooltipText();
  useAnnouncement(t('charts.announcement', { title, value }));

  // Above the mark where it fits, and otherwise on the side with more room.
  const topAbove = mark.y - MARKER_GAP - size.height;
  const leftBeside =
    mark.x > layout.width / 2 ? mark.x - MARKER_GAP - size.width : mark.x + MARKER_GAP;
  const left = topAbove >= 0 ? mark.x - size.width / 2 : leftBeside;
  const position = { top: Math.max(topAbove, 0), left: clamp(left, 0, layout.width - size.width) };

  return (
    <>
      <View style={[styles.marker, { left: mark.x, top: mark.y }]} />
      <View
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[styles.tooltip, size.width === 0 ? styles.unmeasured : position]}
      >
        <AppText variant="captionStrong">{value}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {title}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
  tooltip: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceSelected,
  },
  unmeasured: { opacity: 0 },
});

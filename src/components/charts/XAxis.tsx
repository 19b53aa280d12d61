import { AxisLabel } from './AxisLabel';
import type { ChartLayout } from './useChartLayout';

const LABEL_OFFSET = 14;

interface Props {
  layout: ChartLayout;
  labels: { text: string; x: number; isLeftAligned?: boolean; isHighlighted?: boolean }[];
}

export function XAxis({ layout, labels }: Props) {
  return labels.map(({ text, x, isLeftAligned, isHighlighted }, index) => (
    <AxisLabel
      key={index}
      text={text}
      x={x}
      y={layout.plotBottom + LABEL_OFFSET}
      align={isLeftAligned ? 'left' : 'center'}
      color={isHighlighted ? 'textPrimary' : 'textTertiary'}
    />
  ));
}

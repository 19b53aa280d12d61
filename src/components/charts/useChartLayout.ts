import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const X_AXIS_HEIGHT = 22;
const Y_AXIS_WIDTH = 40;
/** Keeps the top tick label, which is centred on its grid line, inside the chart. */
const Y_AXIS_TOP_INSET = 10;

interface Options {
  height: number;
  hasXAxis: boolean;
  hasYAxis: boolean;
}

/** The plot is the area inside the axes. It starts at the chart's left edge. */
export interface ChartLayout {
  /** 0 until the chart is measured. */
  width: number;
  height: number;
  plotWidth: number;
  plotTop: number;
  plotBottom: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useChartLayout({ height, hasXAxis, hasYAxis }: Options): ChartLayout {
  const [width, setWidth] = useState(0);

  return {
    width,
    height,
    plotWidth: hasYAxis ? width - Y_AXIS_WIDTH : width,
    plotTop: hasYAxis ? Y_AXIS_TOP_INSET : 0,
    plotBottom: hasXAxis ? height - X_AXIS_HEIGHT : height,
    onLayout: event => setWidth(event.nativeEvent.layout.width),
  };
}

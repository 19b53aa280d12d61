import { useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp } from '../../utils/math';

const DRAG_THRESHOLD = 8;

/** A bar or point that the user can select. */
export interface ChartMark {
  /** The selection ends when no mark has this key any more, as on another page of the chart. */
  key: string;
  x: number;
  y: number;
  getTooltipText: () => { title: string; value: string };
}

/** A tap or a horizontal drag selects the nearest mark, and a second tap deselects it. */
export function useChartInspection(marks: ChartMark[]) {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedIndex = marks.findIndex(mark => mark.key === selectedKey);

  function findNearestKey(x: number): string | undefined {
    const distances = marks.map(mark => Math.abs(mark.x - x));
    return marks[distances.indexOf(Math.min(...distances))]?.key;
  }

  function selectNearestMark({ x }: { x: number }) {
    setSelectedKey(findNearestKey(x));
  }

  function toggleNearestMark({ x }: { x: number }) {
    const nearestKey = findNearestKey(x);
    setSelectedKey(nearestKey === selectedKey ? undefined : nearestKey);
  }

  function moveSelection(offset: -1 | 1) {
    setSelectedKey(marks[clamp(selectedIndex + offset, 0, marks.length - 1)]?.key);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    // A vertical drag fails the gesture, so that the screen scrolls.
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: selectNearestMark,
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: toggleNearestMark,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return { gesture, selectedMark: marks[selectedIndex], moveSelection };
}

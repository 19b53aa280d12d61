import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_DISTANCE = 240;
const DISMISS_DISTANCE = 64;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in when it mounts, and moves it with a downward drag, which dismisses it. */
export function useSheetMotion(onDismiss: () => void) {
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE + dragDistance.get() }],
  }));

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragDistance.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, canceled }) => {
      // The sheet stays open if `onDismiss` asks about unsaved changes.
      dragDistance.set(withTiming(0, TIMING));
      if (!canceled && translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    },
  });

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  return { backdropStyle, slideStyle, dragGesture };
}

import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from './useServices';

export const SWIPE_THRESHOLD = 80;

const ACTIVATION_DISTANCE = 12;
const RETURN_DURATION_MS = 200;

interface SwipeOptions {
  /** Identifies the row's item. FlashList recycles rows, so a new id resets the position. */
  itemId: string;
  onSwipeRight: () => void;
  /** Without it the row does not move left. */
  onSwipeLeft: (() => void) | null;
}

export interface SwipeController {
  gesture: PanGesture;
  offset: SharedValue<number>;
}

/** A horizontal swipe that acts when released beyond `SWIPE_THRESHOLD`. */
export function useSwipeGesture({
  itemId,
  onSwipeRight,
  onSwipeLeft,
}: SwipeOptions): SwipeController {
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const playSelection = () => haptics.playSelection();
  const minOffset = onSwipeLeft ? -Infinity : 0;

  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const nextOffset = Math.max(translationX, minOffset);
      const wasBeyondThreshold = Math.abs(offset.get()) >= SWIPE_THRESHOLD;
      const isBeyondThreshold = Math.abs(nextOffset) >= SWIPE_THRESHOLD;
      if (isBeyondThreshold && !wasBeyondThreshold) scheduleOnRN(playSelection);
      offset.set(nextOffset);
    })
    .onEnd(({ translationX }, isReleased) => {
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      if (!isReleased) return;
      if (translationX >= SWIPE_THRESHOLD) scheduleOnRN(onSwipeRight);
      else if (translationX <= -SWIPE_THRESHOLD && onSwipeLeft) scheduleOnRN(onSwipeLeft);
    });

  return { gesture, offset };
}

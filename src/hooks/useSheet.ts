import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

const OPEN_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: 180, easing: Easing.in(Easing.quad) };

export interface SheetController {
  /** 0 is off screen and 1 is fully open. */
  progress: SharedValue<number>;
  isClosing: boolean;
  close: () => void;
}

/** Slides a sheet in on mount. After `close` it slides out, and then `onClosed` is called once. */
export function useSheet(onClosed: () => void): SheetController {
  const progress = useSharedValue(0);
  const [isClosing, setIsClosing] = useState(false);
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, isClosing ? CLOSE_ANIMATION : OPEN_ANIMATION));
    if (!isClosing) return undefined;
    const timer = setTimeout(() => handleClosed(), CLOSE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing, progress]);

  return { progress, isClosing, close: () => setIsClosing(true) };
}

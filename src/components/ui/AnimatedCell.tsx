import { createContext, use, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export const MOVE_DURATION_MS = 280;
export const HOLD_DURATION_MS = 550;

const FADE_DURATION_MS = 150;

export interface ListMotion {
  items: readonly { key: string }[];
  /** True shortly after `items` changed. Otherwise cells move only because the list scrolls. */
  isMoving: boolean;
  /** Held items that will leave when the hold ends. */
  leavingKeys: ReadonlySet<string>;
}

export const ListMotionContext = createContext<ListMotion>({
  items: [],
  isMoving: false,
  leavingKeys: new Set(),
});

interface AnimatedCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** A FlashList cell that slides when its item moves, and fades when its item enters or leaves. */
export function AnimatedCell({ index, style, ...props }: AnimatedCellProps): ReactElement {
  const { items, isMoving, leavingKeys } = use(ListMotionContext);
  const isMotionReduced = useReducedMotion();
  const itemKey = items[index]?.key ?? '';

  // A recycled cell must not slide from the position of the item that it showed before.
  const [assignment, setAssignment] = useState({ itemKey, items });
  if (assignment.itemKey !== itemKey) setAssignment({ itemKey, items });
  const isEntering = assignment.items === items;

  let motionStyle = null;
  if (leavingKeys.has(itemKey)) motionStyle = LEAVING_STYLE;
  else if (isMoving) motionStyle = isEntering ? ENTERING_STYLE : MOVING_STYLE;

  return <Animated.View style={[style, IDLE_STYLE, !isMotionReduced && motionStyle]} {...props} />;
}

// Reanimated remembers the previous `top` only while a transition is attached.
const IDLE_STYLE = { opacity: 1, transitionProperty: 'top', transitionDuration: 0 } as const;

const MOVING_STYLE = {
  transitionProperty: 'top',
  transitionDuration: MOVE_DURATION_MS,
  transitionTimingFunction: 'ease-out',
} as const;

// Stays hidden at first, while the rows around it slide apart.
const ENTERING_STYLE = {
  animationName: { from: { opacity: 0 }, '55%': { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: MOVE_DURATION_MS,
} as const;

const LEAVING_STYLE = {
  opacity: 0,
  transitionProperty: 'opacity',
  transitionDelay: HOLD_DURATION_MS - FADE_DURATION_MS,
  transitionDuration: FADE_DURATION_MS,
} as const;

import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useTheme } from './useTheme';

type ScrollEdgeProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  style: ViewStyle;
};

/** Props for a scroll view that draw a line along its top once content has moved under the header. */
export function useScrollEdge(): ScrollEdgeProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : 'transparent' },
  };
}

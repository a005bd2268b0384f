import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useBackPress } from '../../hooks/useBackPress';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import type { SheetController } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { KeyboardLayer } from './KeyboardLayer';
import { ScrollToEndContext } from './RevealedInput';
import { Touchable } from './Touchable';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const UNMEASURED_HEIGHT = 1000;

interface SheetProps {
  controller: SheetController;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays visible below the content, which scrolls when it does not fit. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. The backdrop, the back button and dragging its header all close it. */
export function Sheet({
  controller,
  title,
  subtitle,
  headerAction,
  footer,
  children,
}: SheetProps): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  const { progress, isClosing, close } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = useSharedValue(UNMEASURED_HEIGHT);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  useBackPress(close);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => progress.set(clamp(1 - translationY / height.get(), 0, 1)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(close);
      else progress.set(withTiming(1));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() }],
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop />
      </Animated.View>
      <KeyboardLayer onPressOutside={close}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={close}
          onLayout={(event) => height.set(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom + SPACING.gap, SPACING.card) },
            isClosing && styles.closingSheet,
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <Touchable label="Close" onPress={close} style={styles.handleTarget}>
                <View style={styles.handle} />
              </Touchable>
              <View style={styles.titles}>
                <AppText role="heading" variant="heading" numberOfLines={4}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText color="textSecondary" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {headerAction}
            </View>
          </GestureDetector>
          <ScrollView
            {...scrollEdgeProps}
            ref={scrollRef}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <ScrollToEndContext value={() => scrollRef.current?.scrollToEnd()}>
              {children}
            </ScrollToEndContext>
          </ScrollView>
          {footer && (
            <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
          )}
        </Animated.View>
      </KeyboardLayer>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  closingSheet: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 20,
    paddingBottom: 4,
    paddingLeft: SPACING.page,
    paddingRight: SPACING.page / 2,
  },
  handleTarget: {
    position: 'absolute',
    top: 0,
    left: '50%',
    zIndex: 1,
    alignItems: 'center',
    width: 64,
    marginLeft: -32,
    paddingTop: 10,
  },
  handle: { width: 38, height: 5, borderRadius: 3, backgroundColor: colors.outline, opacity: 0.5 },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: 4 },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.border}, 0 -8px 10px -6px ${colors.scrim}` },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: SPACING.gap },
}));

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost } from '../components/ui/DialogHost';
import { Toast } from '../components/ui/Toast';
import { SPACING } from '../constants/theme';

interface LayoutProps {
  children: ReactNode;
}

/** A page that covers the tabs. One that lists tasks also shows their toasts, with Undo. */
export function PageLayout({
  children,
  listsTasks,
}: LayoutProps & { listsTasks: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <DialogHost>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.toast, { bottom: insets.bottom + SPACING.page }]}
      >
        <Toast showsErrorsOnly={!listsTasks} />
      </KeyboardStickyView>
    </DialogHost>
  );
}

/** A sheet or card above the tabs. iOS presents it outside the app's gesture root. */
export function OverlayLayout({ children }: LayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      <DialogHost>
        {children}
        <Toast showsErrorsOnly style={[styles.toast, { top: insets.top + SPACING.gap }]} />
      </DialogHost>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACING.page, right: SPACING.page },
});

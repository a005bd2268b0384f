import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use } from 'react';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CurrentToastContext } from './ToastProvider';
import { Touchable } from './Touchable';

interface ToastProps {
  /** For sheets and editors, which close on success and leave that toast to the screen below. */
  showsErrorsOnly?: boolean;
  /** Positions the toast within its screen. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the current toast while its screen is focused. A tap on the message dismisses it. */
export function Toast({ showsErrorsOnly = false, style }: ToastProps): ReactElement | null {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused || (showsErrorsOnly && !toast.isError)) return null;

  const { message, isError, action } = toast;

  function runAction(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <Animated.View
      key={message}
      role={isError ? 'alert' : 'status'}
      entering={FadeInDown.duration(200)}
      style={[styles.toast, isError && styles.errorToast, style]}
    >
      {isError && <Icon icon={CircleAlert} size={18} color="card" />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => showToast(null)}
        style={styles.dismissArea}
      >
        <AppText
          variant="toast"
          color="card"
          numberOfLines={isError ? undefined : 2}
          style={styles.message}
        >
          {message}
        </AppText>
      </Pressable>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.action}>
          <AppText variant="button" color="card">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  errorToast: { backgroundColor: colors.danger },
  dismissArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  message: { marginVertical: 8 },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
}));

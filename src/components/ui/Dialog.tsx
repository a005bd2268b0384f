import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackPress } from '../../hooks/useBackPress';
import type { DialogRequest } from '../../hooks/useDialog';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

interface DialogProps extends DialogRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);
  useBackPress(cancelDialog);
  useAnnouncement(title);
  return (
    <Animated.View entering={FadeIn.duration(150)} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Pressable aria-hidden tabIndex={-1} onPress={cancelDialog} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-modal
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={52} />
          <AppText role="heading" variant="section" style={[styles.text, styles.title]}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="neutral" onPress={cancelDialog} />
            )}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    maxHeight: '85%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  content: { alignItems: 'center', gap: 6, padding: SPACING.page, paddingTop: 24 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  title: { marginTop: 8 },
  buttons: { alignSelf: 'stretch', gap: SPACING.gap, marginTop: 14 },
}));

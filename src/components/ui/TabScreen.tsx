import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { ADD_BUTTON_SIZE, RADII, SPACING } from '../../constants/theme';
import type { DayKey } from '../../domain/types';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Screen } from './Screen';
import { Toast } from './Toast';
import { Touchable } from './Touchable';

const BOTTOM_OFFSET = 16;

interface TabScreenProps {
  /** Prefills the due of a task added from this screen. */
  newTaskDueAt?: DayKey;
  children: ReactNode;
}

/** The frame of every tab: the page, the add button, and the toast beside it. */
export function TabScreen({ newTaskDueAt, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen>
      {children}
      <Toast style={styles.toast} />
      <Touchable
        label="Add task"
        onPress={() => navigation.navigate('TaskEditor', { dueAt: newTaskDueAt })}
        style={styles.addButton}
      >
        <Icon icon={Plus} size={28} color="onAccent" strokeWidth={2.25} />
      </Touchable>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page + ADD_BUTTON_SIZE + 12,
    bottom: BOTTOM_OFFSET + 4,
  },
  addButton: {
    position: 'absolute',
    right: SPACING.page,
    bottom: BOTTOM_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 18px ${colors.accent}55`,
  },
}));

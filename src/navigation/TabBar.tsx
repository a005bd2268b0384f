import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Now: CircleDot,
  Plan: ListTodo,
  Calendar: CalendarDays,
  Places: MapPin,
  Settings,
};

/** Replaces the default bar, whose fixed height clips large labels and which has no pressed state. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Tabs" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name, params);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              icon={TAB_ICONS[name as keyof TabParams]}
              size={24}
              color={color}
              strokeWidth={isSelected ? 2.25 : 1.9}
            />
            <AppText
              variant="tabLabel"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 6 },
}));

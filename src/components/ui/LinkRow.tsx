import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkRowProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  onPress: () => void;
}

/** One line that leads to another screen. */
export function LinkRow({ icon, color, label, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="control" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Icon icon={ChevronRight} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});

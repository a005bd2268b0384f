import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  /** The fill of a checked box, or the border of an unchecked one. */
  color: ColorName;
  /** The fill of an unchecked box. */
  tint?: ColorName;
}

/** The box of a checkbox. The control around it carries the role and state. */
export function CheckMark({ isChecked, color, tint }: CheckMarkProps): ReactElement {
  const { colors } = useTheme();
  const fill = isChecked ? color : tint;
  return (
    <View
      style={[styles.box, { borderColor: colors[color], backgroundColor: fill && colors[fill] }]}
    >
      {isChecked && <Icon icon={Check} size={16} color="card" strokeWidth={3.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: RADII.badge,
  },
});

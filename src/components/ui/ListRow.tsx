import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ColorName, Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

type Leading = { icon: LucideIcon; tone: Tone } | { leading: ReactElement };

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Follows the subtitle in the accent color, and says what pressing the row can fix. */
  hint?: string;
  /** Without it the row is not a control. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  /** Replaces the chevron of a button, the tick of a radio or the box of a checkbox. */
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
}

/** An icon, a title and a subtitle, as one row of a `Card` or `CardGroup`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  hint,
  onPress,
  role = 'button',
  isChecked,
  trailing,
  trailingLabel,
  ...props
}: ListRowProps & Leading): ReactElement {
  function renderDefaultTrailing(): ReactNode {
    if (role === 'checkbox') {
      return <CheckMark isChecked={isChecked === true} color={isChecked ? 'accent' : 'outline'} />;
    }
    if (isChecked) return <Icon icon={Check} size={22} color="accent" strokeWidth={2.5} />;
    return onPress && role === 'button' && <Icon icon={ChevronRight} size={18} />;
  }

  const content = (
    <>
      {'leading' in props ? props.leading : <IconCircle icon={props.icon} tone={props.tone} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="metadata" color="textSecondary">
            {subtitle}
            {hint && ' · '}
            {hint && (
              <AppText variant="label" color="accent">
                {hint}
              </AppText>
            )}
          </AppText>
        )}
      </View>
      {trailing === undefined ? renderDefaultTrailing() : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      label={[title, subtitle, hint, trailingLabel].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});

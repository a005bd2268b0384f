import { useFocusEffect } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Replaces the subtitle while `action` runs. */
  progressLabel: string;
  /** Resolves to the result message, or to null when the user cancelled. */
  action: () => Promise<string | null>;
}

/** A row that runs a slow action, and shows its progress and then, for this visit, its result. */
export function ActionRow({
  icon,
  title,
  subtitle,
  progressLabel,
  action,
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const { isRunning, outcome, runAction, clearOutcome } = useAsyncAction();
  useFocusEffect(clearOutcome);
  return (
    <View>
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={isRunning ? progressLabel : subtitle}
        trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
        onPress={() => runAction(action)}
      />
      {outcome && (
        <Banner
          tone={outcome.isError ? 'danger' : 'success'}
          icon={outcome.isError ? undefined : CircleCheck}
          message={outcome.message}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
});

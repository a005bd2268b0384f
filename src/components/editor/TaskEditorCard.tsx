import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { TaskForm } from '../../hooks/useTaskForm';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PlaceChips } from './PlaceChips';
import { TaskDateChips } from './TaskDateChips';
import type { DateInput } from './TaskDateChips';
import { TaskTextInputs } from './TaskTextInputs';

const CARD_MARGIN = 10;
const CARD_PADDING = 16;

interface TaskEditorCardProps {
  form: TaskForm;
  /** True while a date sheet covers the card. */
  isCovered: boolean;
  onOpenInput: (input: DateInput) => void;
  onCancel: () => void;
}

export function TaskEditorCard({
  form,
  isCovered,
  onOpenInput,
  onCancel,
}: TaskEditorCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(form.destination);
  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      collapsable={false}
      aria-label={form.isNew ? 'New task' : 'Edit task'}
      onAccessibilityEscape={onCancel}
      style={[styles.card, { marginBottom: insets.bottom + CARD_MARGIN }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.fields}
      >
        <TaskTextInputs form={form} />
        <TaskDateChips form={form} onOpenInput={onOpenInput} />
        <PlaceChips
          placeId={form.draft.placeId}
          edgeInset={CARD_PADDING}
          onSelect={form.setPlaceId}
        />
      </ScrollView>
      {form.saveError && <Banner tone="danger" message={form.saveError} style={styles.saveError} />}
      <View style={styles.footer}>
        <AppText
          variant="metadata"
          color="textSecondary"
          style={[styles.destination, !form.isNew && styles.fullWidthDestination]}
        >
          {form.destination}
        </AppText>
        {!form.isNew && (
          <Button
            label="Delete"
            accessibilityLabel="Delete task"
            icon={Trash}
            variant="destructiveLink"
            onPress={form.confirmDeletion}
            style={styles.deleteButton}
          />
        )}
        <View style={styles.buttons}>
          <Button label="Cancel" variant="plain" onPress={onCancel} />
          <Button label="Save" onPress={form.submitTask} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: CARD_MARGIN,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet - 4,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  fields: { gap: SPACING.gap, paddingHorizontal: CARD_PADDING, paddingTop: 4, paddingBottom: 12 },
  saveError: { marginHorizontal: CARD_PADDING, marginBottom: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  destination: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  fullWidthDestination: { flexBasis: '100%' },
  deleteButton: { paddingHorizontal: 0 },
  buttons: { flexDirection: 'row', gap: 4, marginLeft: 'auto' },
}));

import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import type { TaskForm } from '../../hooks/useTaskForm';
import { AppTextInput } from '../ui/AppTextInput';
import { FieldError } from '../ui/FieldError';

// Neither input has a maxLength, which would truncate pasted text silently.
export function TaskTextInputs({ form }: { form: TaskForm }): ReactElement {
  return (
    <View>
      <Controller
        control={form.control}
        name="title"
        render={({ field }) => (
          <AppTextInput
            ref={field.ref}
            label="Title"
            variant="section"
            placeholder="What needs doing?"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={form.submitTask}
            autoFocus={form.isNew}
            multiline
            blurOnSubmit
            enterKeyHint="done"
            style={[styles.input, styles.title]}
          />
        )}
      />
      <FieldError message={form.errors.title?.message} />
      <Controller
        control={form.control}
        name="notes"
        render={({ field }) => (
          <AppTextInput
            ref={field.ref}
            label="Notes"
            placeholder="Notes"
            value={field.value}
            onChangeText={field.onChange}
            multiline
            style={[styles.input, styles.notes, form.errors.title && styles.notesBelowError]}
          />
        )}
      />
      <FieldError message={form.errors.notes?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { textAlignVertical: 'top' },
  title: { paddingTop: 14, paddingBottom: 6, fontFamily: FONT_FAMILIES.semibold },
  notesBelowError: { marginTop: 12 },
  notes: { maxHeight: 132, marginVertical: 4, paddingTop: 2, paddingBottom: 2 },
});

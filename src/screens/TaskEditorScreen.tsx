import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DATE_FIELD_TITLES } from '../components/dates/dateFieldTitles';
import { DateSheet } from '../components/dates/DateSheet';
import { BlockSheet } from '../components/editor/BlockSheet';
import type { DateInput } from '../components/editor/TaskDateChips';
import { TaskEditorCard } from '../components/editor/TaskEditorCard';
import { Backdrop } from '../components/ui/Backdrop';
import { KeyboardLayer } from '../components/ui/KeyboardLayer';
import { useBackPress } from '../hooks/useBackPress';
import { useTaskForm } from '../hooks/useTaskForm';
import type { RootScreenProps } from '../navigation/routes';

export function TaskEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TaskEditor'>): ReactElement {
  const form = useTaskForm(route.params.taskId, route.params.dueAt ?? null);
  const [openInput, setOpenInput] = useState<DateInput | null>(null);
  const closeInput = () => setOpenInput(null);
  const closeEditor = () => navigation.goBack();
  useBackPress(closeEditor);

  function showInput(input: DateInput): void {
    Keyboard.dismiss();
    setOpenInput(input);
  }

  return (
    <>
      <Backdrop />
      <KeyboardLayer onPressOutside={closeEditor}>
        <TaskEditorCard
          form={form}
          isCovered={openInput !== null}
          onOpenInput={showInput}
          onCancel={closeEditor}
        />
      </KeyboardLayer>
      {openInput === 'block' && (
        <BlockSheet
          task={form.draft}
          defaultDay={form.earliestDay}
          onChange={form.setBlock}
          onClosed={closeInput}
        />
      )}
      {(openInput === 'startAt' || openInput === 'dueAt') && (
        <DateSheet
          title={DATE_FIELD_TITLES[openInput]}
          initialValue={form.draft[openInput]}
          defaultDay={form.earliestDay}
          onSubmit={(value) => {
            form.setDate(openInput, value);
            return true;
          }}
          onClear={form.draft[openInput] ? () => form.setDate(openInput, null) : undefined}
          onClosed={closeInput}
        />
      )}
    </>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef, useState } from 'react';
import { formatSaveError } from '../store/formatSaveError';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

interface EditorSubmit {
  /** Why the last change was not stored. */
  saveError: string | null;
  /** Closes the editor and shows `message` once `change` is stored. Repeated presses are ignored. */
  commitAndClose: (change: AppThunk, message: string) => Promise<void>;
}

/** How an editor ends: after a stored change, or after asking about unsaved input. */
export function useEditorSubmit(hasUnsavedChanges: boolean): EditorSubmit {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const [saveError, setSaveError] = useState<string | null>(null);
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (phaseRef.current === 'saving') return;
    const canLeave =
      phaseRef.current === 'saved' ||
      (await showDialog({
        icon: PencilOff,
        title: 'Discard changes?',
        message: "What you've entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function commitAndClose(change: AppThunk, message: string): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveError(null);
    try {
      await dispatch(change);
    } catch (error) {
      phaseRef.current = 'editing';
      setSaveError(formatSaveError(error));
      return;
    }
    phaseRef.current = 'saved';
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message });
  }

  return { saveError, commitAndClose };
}

import { useState } from 'react';
import type { Task } from '../domain/types';
import { selectTaskById } from '../store/selectors/taskSelectors';
import { useAppSelector } from './useAppStore';

/** The task as it was when the sheet opened, so that the sheet does not change while it closes. */
export function useInitialTask(taskId: string): Task | null {
  return useState(useAppSelector((state) => selectTaskById(state, taskId)))[0];
}

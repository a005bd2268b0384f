import { useCallback, useState } from 'react';
import { formatSaveError } from '../store/formatSaveError';

interface ActionOutcome {
  message: string;
  isError: boolean;
}

interface AsyncAction {
  isRunning: boolean;
  outcome: ActionOutcome | null;
  /** `action` resolves to its result message, or to null for none. Ignored while one is running. */
  runAction: (action: () => Promise<string | null>) => Promise<void>;
  clearOutcome: () => void;
}

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState<ActionOutcome | null>(null);

  async function runAction(action: () => Promise<string | null>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    setOutcome(null);
    const nextOutcome = await action().then(
      (message) => (message === null ? null : { message, isError: false }),
      (error: unknown) => ({ message: formatSaveError(error), isError: true }),
    );
    setOutcome(nextOutcome);
    setIsRunning(false);
  }

  const clearOutcome = useCallback(() => setOutcome(null), []);
  return { isRunning, outcome, runAction, clearOutcome };
}

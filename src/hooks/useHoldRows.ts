import { createContext, use } from 'react';

export const HoldRowsContext = createContext<() => void>(() => undefined);

/** Returns a function that keeps the enclosing list's rows in position for a moment. */
export function useHoldRows(): () => void {
  return use(HoldRowsContext);
}

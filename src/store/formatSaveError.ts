import { UserError } from '../domain/UserError';
import { StorageFullError } from './persistence/storageErrors';

/** The message that the user sees for a rejected thunk. */
export function formatSaveError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof StorageFullError)
    return 'Storage is full. Clear done tasks or delete others to make room.';
  return "Couldn't save; try again";
}

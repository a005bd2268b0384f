import { UserError } from '../UserError';

/** A refused restore. `reason` is one or more sentences for the user. */
export class RestoreError extends UserError {
  constructor(reason: string) {
    super(`${reason} Nothing was changed.`);
  }
}

/** The file is a backup, but its content breaks a rule. `problem` is a clause with no full stop. */
export class InvalidBackupError extends RestoreError {
  constructor(problem: string) {
    super(`This backup is damaged: ${problem}.`);
  }
}

import { UserError } from '../../domain/UserError';
import type { FileGateway } from '../../services/FileGateway';

/** Resolves when the share sheet closes. The phone does not report whether the user cancelled. */
export function shareFile(fileGateway: FileGateway, fileName: string, text: string): Promise<void> {
  return fileGateway.shareJsonFile(fileName, text).catch(() => {
    throw new UserError("Couldn't share the file. Check that this phone has free space.");
  });
}

import type { FileGateway, PickedFile } from '../../src/services/FileGateway';

export class FakeFileGateway implements FileGateway {
  sharedFiles: { fileName: string; text: string }[] = [];
  /** What the next picks return; null is a cancelled pick. */
  pickedFile: PickedFile | null = null;

  async shareJsonFile(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async clearTemporaryFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileGateway {
  /** Opens the share sheet with a JSON file, and resolves when the sheet closes. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the temporary copies that sharing and picking leave in the app's cache. */
  clearTemporaryFiles(): Promise<void>;
}

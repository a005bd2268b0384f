import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileGateway } from '../services/FileGateway';

const JSON_MIME_TYPE = 'application/json';

// Android's file providers report a .json file as application/octet-stream, text/plain and more.
const PICKER_MIME_TYPES = Platform.OS === 'android' ? '*/*' : JSON_MIME_TYPE;

const SHARE_DIRECTORY_NAME = 'Shared';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export const expoFileGateway: FileGateway = {
  async shareJsonFile(fileName, text) {
    // On Android the receiving app can read the file after the sheet closes, so each file is kept
    // until the next one is shared.
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE });
  },

  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    const result = await getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // The size comes from the copy, because Android's providers may omit `asset.size`.
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async clearTemporaryFiles() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};

import { Platform } from 'react-native';
import { filesMock } from '../../test/mocks/expoModules';
import { expoFileGateway } from './expoFileGateway';

const { chooseDocument, files, shareAsync } = filesMock;

const BACKUP = { name: 'backup.json', mimeType: 'application/json', text: '{"title":"Café"}' };

test('the shared file is JSON and outlives the share sheet', async () => {
  await expoFileGateway.shareJsonFile('backup.json', BACKUP.text);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/backup\.json$/);
  expect(options).toEqual({ mimeType: 'application/json' });
  expect(files.get(uri)).toBe(BACKUP.text);
});

test('sharing again replaces the earlier file', async () => {
  await expoFileGateway.shareJsonFile('backup.json', '1');
  await expoFileGateway.shareJsonFile('backup.json', '2');
  expect([...files.values()]).toEqual(['2']);
});

test('a picked file has its size in bytes although the provider reports none', async () => {
  chooseDocument(BACKUP);
  expect(await expoFileGateway.pickFile()).toMatchObject({ sizeBytes: 17 });
});

test('a picked file can be read', async () => {
  chooseDocument(BACKUP);
  const file = await expoFileGateway.pickFile();
  expect(await file.readText()).toBe(BACKUP.text);
});

test('cancelling the picker returns null', async () => {
  expect(await expoFileGateway.pickFile()).toBeNull();
});

test('clearing removes shared and picked copies and no other file', async () => {
  files.set('file:///cache/Inter.ttf', 'font');
  await expoFileGateway.shareJsonFile('backup.json', BACKUP.text);
  chooseDocument(BACKUP);
  await expoFileGateway.pickFile();
  await expoFileGateway.clearTemporaryFiles();
  expect([...files.keys()]).toEqual(['file:///cache/Inter.ttf']);
});

test('clearing succeeds when there are no copies', async () => {
  await expect(expoFileGateway.clearTemporaryFiles()).resolves.toBeUndefined();
});

if (Platform.OS === 'android') {
  test.each(['application/octet-stream', 'text/plain'])(
    'a .json file reported as %s can be picked',
    async (mimeType) => {
      chooseDocument({ ...BACKUP, mimeType });
      expect(await expoFileGateway.pickFile()).toMatchObject({ sizeBytes: 17 });
    },
  );
}

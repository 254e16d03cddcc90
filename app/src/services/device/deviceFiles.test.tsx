import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceFiles } from './deviceFiles';
import { deviceImageCapture, devicePhotoLibrary } from './deviceImages';

jest.mock('expo-file-system', () => jest.requireActual('@rankshape/dev/fakes/nodeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('PNG bytes')) }));

const PNG_OPTIONS = { fileName: 'card.png', widthPx: 1080, heightPx: 1350 };
const CSV_FILE = { name: 'scores.csv', mimeType: 'text/csv', content: 'Crème 🍮' };
let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'rankshape-'));
  Paths.cache.uri = join(rootDirectory, 'cache');
  mkdirSync(Paths.cache.uri);
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

/** Creates a file outside the cache, and makes the picker return it. */
function preparePickedFile() {
  const uri = join(rootDirectory, 'backup.json');
  writeFileSync(uri, '{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json' }] });
  return uri;
}

test('shares a text file under its name', async () => {
  await deviceFiles.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/scores\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(readFileSync(shareAsync.mock.lastCall[0], 'utf8')).toBe('Crème 🍮');
});

test('writes a capture as decoded bytes', async () => {
  expect(readFileSync(await deviceImageCapture.capturePng({}, PNG_OPTIONS), 'utf8')).toBe('PNG bytes');
});

test('passes the capture size in the unit of the platform', async () => {
  const expectedSize = Platform.select({
    ios: { width: 360, height: 450 },
    android: { width: 1080, height: 1350 },
  });

  await deviceImageCapture.capturePng({}, PNG_OPTIONS);

  expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
});

test('requests write-only photo access', async () => {
  await devicePhotoLibrary.requestAddPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('reads a picked file', async () => {
  preparePickedFile();

  const file = await deviceFiles.pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([2, '{}']);
});

test('resolves to null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

describe('deleteTemporaryFiles', () => {
  test('removes shared, captured and picked files, and keeps a cached font', async () => {
    writeFileSync(join(Paths.cache.uri, 'font.ttf'), '');
    preparePickedFile();
    await deviceFiles.pickFile();
    await deviceFiles.shareTextFile(CSV_FILE);
    await deviceImageCapture.capturePng({}, PNG_OPTIONS);

    await deviceFiles.deleteTemporaryFiles();

    expect(readdirSync(Paths.cache.uri)).toEqual(['font.ttf']);
  });

  test('removes the files of an earlier launch', async () => {
    await deviceFiles.shareTextFile(CSV_FILE);

    await jest.isolateModulesAsync(() =>
      jest.requireActual('./deviceFiles').deviceFiles.deleteTemporaryFiles(),
    );

    expect(readdirSync(Paths.cache.uri)).toEqual([]);
  });

  test('removes the picked copy on iOS, and keeps the picked original on Android', async () => {
    const uri = preparePickedFile();
    await deviceFiles.pickFile();

    await deviceFiles.deleteTemporaryFiles();

    expect(existsSync(uri)).toBe(Platform.OS === 'android');
  });

  test('succeeds when nothing was exported', async () => {
    await expect(deviceFiles.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});

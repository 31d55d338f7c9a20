import { MAX_FILE_SIZE_BYTES } from '@sopan/domain/files/types';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache/' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const LINK = {
  url: 'https://files.test/1',
  fileName: 'Receipt.pdf',
  contentType: 'application/pdf',
  expiresAt: 0,
};

function mockPickedDocument(size: number) {
  const file = { size, base64: jest.fn(async () => 'YQ=='), delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => file as never);
  const assets = [{ uri: 'content://drive/document/1', name: 'marks.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test("returns the document's own name with its content", async () => {
  mockPickedDocument(1);
  expect(await nativeFiles.pickSpreadsheet()).toEqual({
    status: 'picked',
    file: { fileName: 'marks.csv', base64: 'YQ==' },
  });
});

test('reports a cancelled document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFiles.pickSpreadsheet()).toEqual({ status: 'cancelled' });
});

test('does not read a document over the size limit', async () => {
  const file = mockPickedDocument(MAX_FILE_SIZE_BYTES + 1);
  expect(await nativeFiles.pickSpreadsheet()).toEqual({ status: 'tooLarge' });
  expect(file.base64).not.toHaveBeenCalled();
});

test.each([
  ['ios', true],
  ['android', false],
] as const)("deletes only a copy, never the user's document, on %s", async (platform, isCopied) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = mockPickedDocument(1);
  await nativeFiles.pickSpreadsheet();
  expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.copyToCacheDirectory).toBe(isCopied);
  expect(file.delete).toHaveBeenCalledTimes(isCopied ? 1 : 0);
});

test.each([
  [4000, 3000, { width: 512 }],
  [1000, 2000, { height: 512 }],
  [200, 100, { width: 200 }],
])('resizes a %d × %d logo to %j', async (width, height, expectedSize) => {
  const assets = [{ uri: 'file:///cache/photo.jpg', width, height }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const image = { saveAsync: async () => ({ base64: 'YQ==' }) };
  const resize = jest.fn(() => ({ renderAsync: async () => image }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize } as never);
  await nativeFiles.pickLogo();
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('shares the downloaded file with its content type', async () => {
  const uri = 'file:///cache/Receipt.pdf';
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri } as never);
  await nativeFiles.shareFile(LINK);
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: LINK.contentType }),
  );
});

test('opens no share sheet after a failed download', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error('status=403'));
  await expect(nativeFiles.shareFile(LINK)).rejects.toThrow('status=403');
  expect(shareAsync).not.toHaveBeenCalled();
});

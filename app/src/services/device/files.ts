import { type FileLink, MAX_FILE_SIZE_BYTES } from '@sopan/domain/files/types';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FilePickResult, FileService } from '../deviceServices';

const MAX_LOGO_SIZE_PX = 512;

async function pickSpreadsheet(): Promise<FilePickResult> {
  // Android would copy a file of any size on the main thread, so its content URI is read directly.
  const isCopied = Platform.OS === 'ios';
  // Android's apps disagree on the type of a CSV file, so a type filter would hide some of them.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopied });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const file = new File(asset.uri);
  try {
    if (file.size > MAX_FILE_SIZE_BYTES) return { status: 'tooLarge' };
    return { status: 'picked', file: { fileName: asset.name, base64: await file.base64() } };
  } finally {
    if (isCopied) file.delete();
  }
}

async function pickLogo(): Promise<FilePickResult> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const longerSide = asset.width >= asset.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ [longerSide]: Math.min(asset[longerSide] || MAX_LOGO_SIZE_PX, MAX_LOGO_SIZE_PX) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { status: 'picked', file: { fileName: 'logo.png', base64 } };
}

async function shareFile({ url, fileName, contentType }: FileLink): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}

export const nativeFiles: FileService = { pickSpreadsheet, pickLogo, shareFile };

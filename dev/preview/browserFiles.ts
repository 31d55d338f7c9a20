import { nativeFiles } from '@sopan/app/src/services/device/files';
import type { FileService } from '@sopan/app/src/services/deviceServices';
import { MAX_FILE_SIZE_BYTES } from '@sopan/domain/files/types';
import { getDocumentAsync } from 'expo-document-picker';

/** expo-file-system and expo-sharing have no browser implementation; the pickers do. */
export const browserFiles: FileService = {
  pickSpreadsheet: async () => {
    const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    if ((asset.size ?? 0) > MAX_FILE_SIZE_BYTES) return { status: 'tooLarge' };
    const dataUrl = asset.base64 ?? '';
    const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
    return { status: 'picked', file: { fileName: asset.name, base64 } };
  },
  pickLogo: nativeFiles.pickLogo,
  shareFile: async ({ url }) => void window.open(url, '_blank'),
};

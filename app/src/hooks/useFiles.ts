import {
  FILE_TOO_LARGE_MESSAGE,
  type FileLink,
  type UploadedFile,
} from '@sopan/domain/files/types';
import { useState } from 'react';

import { useToast } from '../components/OverlayProvider';
import type { FilePickResult } from '../services/deviceServices';
import { useServices } from './useServices';

interface Files {
  /** Null when the user cancels, or after a toast that explains the failure. */
  pickSpreadsheet: () => Promise<UploadedFile | null>;
  pickLogo: () => Promise<UploadedFile | null>;
  shareFile: (link: FileLink) => Promise<void>;
  isSharing: boolean;
}

export function useFiles(): Files {
  const { files } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function pickFile(openPicker: () => Promise<FilePickResult>): Promise<UploadedFile | null> {
    try {
      const result = await openPicker();
      if (result.status === 'tooLarge') showToast(FILE_TOO_LARGE_MESSAGE, 'danger');
      return result.status === 'picked' ? result.file : null;
    } catch {
      showToast('That file could not be opened. Choose another one.', 'danger');
      return null;
    }
  }

  async function shareFile(link: FileLink): Promise<void> {
    setIsSharing(true);
    try {
      await files.shareFile(link);
    } catch {
      showToast('The file did not download. Check your connection and try again.', 'danger');
    }
    setIsSharing(false);
  }

  return {
    pickSpreadsheet: () => pickFile(files.pickSpreadsheet),
    pickLogo: () => pickFile(files.pickLogo),
    shareFile,
    isSharing,
  };
}

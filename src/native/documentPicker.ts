import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../platform/files';
import { prepareDestination } from './fileStorage';

/** Android filters by the MIME type that the sending app chose, which varies for one format. */
const FILE_TYPES =
  Platform.OS === 'android'
    ? {
        zip: [types.zip, 'application/x-zip-compressed', 'application/octet-stream'],
        csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
      }
    : { zip: [types.zip], csv: ['public.text'] };

export const documentPicker: DocumentPicker = {
  async pickDocument(type) {
    try {
      const [{ name, size, uri }] = await pick({ type: FILE_TYPES[type] });
      return { name: name ?? '', sizeBytes: size ?? 0, uri };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async copyDocument({ uri }, destinationPath) {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Failed to copy uri ${uri}: ${copy.copyError}`);
    }
    const copyPath = decodeURI(copy.localUri).replace('file://', '');
    await moveFile(copyPath, await prepareDestination(destinationPath));
  },
};

import {
  errorCodes as pickerErrorCodes,
  saveDocuments,
} from '@react-native-documents/picker';
import {
  errorCodes as viewerErrorCodes,
  viewDocument,
} from '@react-native-documents/viewer';
import Share from 'react-native-share';

import type {Sharing} from '@/ports/sharing';

import {convertPathToFileUrl} from './fileUrl';
import {hasErrorCode} from './hasErrorCode';

export const sharing: Sharing = {
  async shareFile(path) {
    const {success} = await Share.open({
      url: convertPathToFileUrl(path),
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async saveToFiles(path) {
    try {
      // Without `copy`, the dialog moves the file.
      await saveDocuments({
        sourceUris: [convertPathToFileUrl(path)],
        copy: true,
      });
      return 'shared';
    } catch (error) {
      if (hasErrorCode(error, pickerErrorCodes.OPERATION_CANCELED)) {
        return 'cancelled';
      }
      throw error;
    }
  },

  async viewFile({path, title}) {
    try {
      await viewDocument({uri: convertPathToFileUrl(path), headerTitle: title});
    } catch (error) {
      if (!hasErrorCode(error, viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE)) {
        throw error;
      }
      // The share sheet lists the apps that open a type which Quick Look cannot.
      await sharing.shareFile(path);
    }
  },
};

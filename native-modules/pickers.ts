import {errorCodes, pick} from '@react-native-documents/picker';
import {type Asset, launchImageLibrary} from 'react-native-image-picker';

import type {PickedFile, Pickers} from '@/ports/pickers';

import {convertFileUrlToPath} from './fileUrl';
import {hasErrorCode} from './hasErrorCode';

const NO_SELECTION_LIMIT = 0;
/** Unlike the library's default, `public.item`, this excludes directories. */
const REGULAR_FILE_TYPE = 'public.data';

function convertAsset(asset: Asset, index: number): PickedFile {
  if (asset.uri === undefined) {
    throw new Error(`The picked asset at index ${index} has no uri`);
  }
  return {
    path: convertFileUrlToPath(asset.uri),
    // `asset.fileName` is a random UUID, which would mean nothing in a message.
    name: `Photo ${index + 1}`,
    mime: asset.type ?? null,
  };
}

export const pickers: Pickers = {
  async pickPhotos({allowMultiple}) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: allowMultiple ? NO_SELECTION_LIMIT : 1,
      // The app encodes its own JPEG, so the system need not transcode HEIC first.
      assetRepresentationMode: 'current',
    });
    if (errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed with code "${errorCode}"`);
    }
    return assets.map(convertAsset);
  },

  async pickFile() {
    try {
      // In import mode iOS copies the file into the system's temporary directory.
      const [file] = await pick({mode: 'import', type: REGULAR_FILE_TYPE});
      return {
        path: convertFileUrlToPath(file.uri),
        name: file.name ?? 'Document',
        mime: file.type ?? null,
      };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};

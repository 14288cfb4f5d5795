import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../deviceServices';

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    // There is no type filter, because file providers report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { fileName: assets[0].name, sizeBytes: file.size, readBase64: () => file.base64() };
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '@/src/services/deviceServices';

async function readBase64(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return { fileName: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) };
  },
};

interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBase64: () => Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to `null` if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareCsv: (csv: string, fileName: string) => Promise<void>;
  /** Downloads the PDF at `url` and opens the share sheet. */
  sharePdf: (url: string, fileName: string) => Promise<void>;
  printPdf: (url: string, fileName: string) => Promise<void>;
}

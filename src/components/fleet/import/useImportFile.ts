import { useState } from 'react';
import {
  AppError,
  MAX_IMPORT_FILE_BYTES,
  type ImportCorrection,
  type ImportOptions,
  type ImportPreview,
} from '@/domain';
import { useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';

interface PickedFile {
  fileName: string;
  contentBase64: string;
}

export type Preview<Item> = ImportPreview & { items: Item[] };

/** What an import of the current file has stored, while its other rows still need attention. */
interface PartialImport {
  resultText: string;
  rowNumbers: number[];
}

export const INITIAL_OPTIONS: ImportOptions = { columnMapping: null, answers: {}, corrections: [] };

/**
 * Holds a picked file, the user's options for it and the server's preview of both. The three change
 * together, so the screen never offers to import a preview that belongs to other options.
 */
export function useImportFile<Item, Options extends ImportOptions>(
  initialOptions: Options,
  requestPreview: (input: PickedFile & Options) => Promise<Preview<Item>>,
) {
  const { documentPicker } = useServices();
  const [state, setState] = useState<{
    file: PickedFile;
    options: Options;
    preview: Preview<Item>;
  }>();
  const [isLoading, setIsLoading] = useState(false);
  const [partialImport, setPartialImport] = useState<PartialImport>();

  async function loadPreview(file: PickedFile, options: Options): Promise<void> {
    setIsLoading(true);
    try {
      setState({ file, options, preview: await requestPreview({ ...file, ...options }) });
    } finally {
      setIsLoading(false);
    }
  }

  const fileSelection = useAction(async () => {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    const { fileName, sizeBytes } = document;
    if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
      throw new AppError('import_file_too_large', `The picked file has ${sizeBytes} bytes.`);
    }
    await loadPreview({ fileName, contentBase64: await document.readBase64() }, initialOptions);
    setPartialImport(undefined);
  });

  async function changeOptions(changes: Partial<Options> | Partial<ImportOptions>): Promise<void> {
    if (state) await loadPreview(state.file, { ...state.options, ...changes });
  }

  function addCorrections(corrections: readonly ImportCorrection[]): Promise<void> {
    return changeOptions({ corrections: [...(state?.options.corrections ?? []), ...corrections] });
  }

  /** Previews the file again, after its ready rows have been imported. */
  async function continueAfterImport(resultText: string): Promise<void> {
    const rowNumbers = (state?.preview.rows ?? [])
      .filter(({ status }) => status === 'new' || status === 'update')
      .map(({ rowNumber }) => rowNumber);
    setPartialImport({
      resultText,
      rowNumbers: [...(partialImport?.rowNumbers ?? []), ...rowNumbers],
    });
    await changeOptions({});
  }

  // An imported row is now reported as skipped, which would read as a failure.
  const importedRowNumbers = new Set(partialImport?.rowNumbers);
  const remainingRows = (state?.preview.rows ?? []).filter(
    ({ status, rowNumber }) => status !== 'skipped' || !importedRowNumbers.has(rowNumber),
  );

  return {
    state,
    remainingRows,
    resultText: partialImport?.resultText,
    isLoading,
    fileSelection,
    changeOptions,
    addCorrections,
    continueAfterImport,
  };
}

export type ImportFile<Item, Options extends ImportOptions> = ReturnType<
  typeof useImportFile<Item, Options>
>;

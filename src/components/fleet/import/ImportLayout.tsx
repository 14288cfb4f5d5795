import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatCount,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  type MappedHeading,
} from '@/domain';
import {
  ActionBar,
  Button,
  IconButton,
  NavHeader,
  Notice,
  OfflineHint,
  Screen,
  SelectField,
  useAction,
  useConfirmedLeave,
  useOverlays,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import { useIsOffline } from '@/src/hooks/useStore';
import { queryOrganization } from '@/src/store/queries/sessionQueries';
import { getExistingFleetId, toFleetOptions, useFleets } from '../fleetOptions';
import { FIRST_FLEET_NAME } from '../useVehicleForm';
import { ColumnMap } from './ColumnMap';
import { FixRowSheet, type RowFix } from './FixRowSheet';
import { ImportInstructions } from './ImportInstructions';
import { AnsweredQuestions, OpenQuestions } from './ImportQuestions';
import { ImportRowsSheet } from './ImportRowsSheet';
import { ImportSummary } from './ImportSummary';
import type { ImportFile } from './useImportFile';

/** An organization without fleets gets its first one together with the import. */
function useTargetFleet(organizationId: string) {
  const fleets = useFleets(organizationId).data;
  const saveFleet = useCallable('saveFleet');
  const newFleetId = useStableId();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const fleetId = getExistingFleetId(fleets, selectedId) ?? fleets?.[0]?.id ?? newFleetId;

  async function prepareFleet(): Promise<string> {
    if (!fleets?.length) await saveFleet({ id: fleetId, organizationId, name: FIRST_FLEET_NAME });
    return fleetId;
  }

  return { fleets: fleets ?? [], fleetId, setSelectedId, prepareFleet };
}

/** Corrections exist only in this screen, so leaving before they are imported asks first. */
function useCorrectionPrompt(hasUnimportedCorrections: boolean) {
  const { confirm } = useOverlays();
  useConfirmedLeave(hasUnimportedCorrections, () =>
    confirm({
      title: 'Leave without importing?',
      message: 'The rows that you fixed here won’t be kept.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    }),
  );
}

function describeFile(fileName: string, { fileError, rows }: ImportPreview): string {
  return fileError === null ? `${fileName} · ${formatCount(rows.length, 'row')}` : fileName;
}

interface ImportLayoutProps<Item, Options extends ImportOptions> {
  kind: ImportKind;
  organizationId: string;
  importFile: ImportFile<Item, Options>;
  summaryCaption?: string;
  renderFixSheet?: (fix: RowFix) => ReactNode;
  /** Resolves to the text that reports the result. */
  onImport: (
    items: Item[],
    target: { fleetId: string; columns: MappedHeading[] },
  ) => Promise<string>;
  /** The defaults. They are drawn under the columns, or above them while no row is ready without one. */
  children?: ReactNode;
}

/** The screen of both imports. It stays open after an import if rows still need attention. */
export function ImportLayout<Item, Options extends ImportOptions>({
  kind,
  organizationId,
  importFile,
  summaryCaption,
  renderFixSheet = (fix) => <FixRowSheet {...fix} />,
  onImport,
  children,
}: ImportLayoutProps<Item, Options>) {
  const { state, remainingRows: rows, isLoading, fileSelection, changeOptions } = importFile;
  const { items = [], columns = [], questions = [], fileError = null } = state?.preview ?? {};
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const organizationName = useDocument(queryOrganization(organizationId)).data?.name;
  const { fleets, fleetId, setSelectedId, prepareFleet } = useTargetFleet(organizationId);
  const [isRowListOpen, setIsRowListOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const optionChange = useAction(changeOptions);

  const submission = useAction(async () => {
    // Nobody checks the field of an empty column, so it is not remembered for the next file.
    const filledColumns = columns.filter(({ sample }) => sample !== '');
    const resultText = await onImport(items, {
      fleetId: await prepareFleet(),
      columns: filledColumns,
    });
    if (rows.some(({ problem }) => problem)) return importFile.continueAfterImport(resultText);
    showSuccess(resultText);
    setIsFinished(true);
  });
  useCorrectionPrompt(
    Boolean(state?.options.corrections.length) && items.length > 0 && !isFinished,
  );
  // Closing waits for the render that turns the prompt off.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [closeScreen, isFinished]);
  const isBusy = isLoading || fileSelection.isRunning || submission.isRunning;

  const answers = state?.options.answers ?? {};
  const questionProps = {
    questions,
    answers,
    onAnswer: (id: string, value: string) => {
      // Another sheet has other columns and rows.
      const resetOptions = id === 'sheet' ? { columnMapping: null, corrections: [] } : {};
      void optionChange.run({ ...resetOptions, answers: { ...answers, [id]: value } });
    },
  };
  const isFileReadable = columns.length > 0 || questions.length > 0;
  const isBlockedByMissingValue =
    items.length === 0 && rows.some(({ problem }) => problem?.text === '');
  const importLabel =
    items.length > 0 ? `Import ${formatCount(items.length, kind)}` : 'Nothing to import';
  const mainAction = isFileReadable
    ? { label: importLabel, isDisabled: isOffline || items.length === 0, onPress: submission.run }
    : {
        label: state ? 'Choose another file' : 'Choose a file',
        isDisabled: isOffline,
        onPress: fileSelection.run,
      };

  return (
    <Screen
      // A new key scrolls back to the top, where a partial import's result is.
      key={importFile.resultText}
      header={
        <NavHeader
          title={`Import ${kind}s`}
          subtitle={state ? describeFile(state.file.fileName, state.preview) : organizationName}
          backAction="close"
          trailing={
            isFileReadable && (
              <IconButton
                icon="folder-open-outline"
                label="Choose another file"
                onPress={fileSelection.run}
              />
            )
          }
        />
      }
      footer={
        <ActionBar>
          {isOffline && <OfflineHint />}
          <Button {...mainAction} isLoading={isBusy} />
        </ActionBar>
      }
    >
      {state ? (
        <View
          className={`gap-4 ${isBusy ? 'pointer-events-none opacity-70' : 'pointer-events-auto opacity-100'}`}
        >
          {importFile.resultText && (
            <Notice
              color="success"
              icon="checkmark-circle"
              title={importFile.resultText}
              message="Fix the remaining rows to import them too."
            />
          )}
          {fileError === null ? (
            <ImportSummary
              rows={rows}
              caption={summaryCaption}
              onPress={() => setIsRowListOpen(true)}
            />
          ) : (
            <Notice
              color="danger"
              icon="alert-circle"
              title="Can’t import this file yet"
              message={fileError}
            />
          )}
          <OpenQuestions {...questionProps} />
          {isBlockedByMissingValue && children}
          {columns.length > 0 && (
            <ColumnMap
              kind={kind}
              columns={columns}
              onChange={(columnMapping) => optionChange.run({ columnMapping })}
            />
          )}
          {fileError === null && !isBlockedByMissingValue && children}
          {fileError === null && fleets.length > 1 && (
            <SelectField
              label="Fleet for new vehicles"
              icon="albums-outline"
              options={toFleetOptions(fleets)}
              value={fleetId}
              onChange={setSelectedId}
            />
          )}
          <AnsweredQuestions {...questionProps} />
        </View>
      ) : (
        <ImportInstructions kind={kind} />
      )}
      {isRowListOpen && (
        <ImportRowsSheet
          rows={rows}
          renderFixSheet={renderFixSheet}
          onCorrect={importFile.addCorrections}
          onClose={() => setIsRowListOpen(false)}
        />
      )}
    </Screen>
  );
}

import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { STEPS, type CollectionName, type Mission, type StrokePoint } from '@/domain';
import {
  buildInspection,
  buildMission,
  buildMissionPrice,
  buildMissionProgress,
  buildRequiredPhotos,
  buildSignature,
} from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import type { DocumentsByCollection } from './fakes/createMemoryDatabase';
import { MEMBERS, pressControl, renderApp } from './renderApp';
import { runInAct } from './runInAct';

const STATUS_BY_STEP = {
  pickupNavigation: 'accepted',
  departureInspection: 'accepted',
  startTransfer: 'picked_up',
  dropNavigation: 'in_transit',
  arrivalInspection: 'in_transit',
  signatures: 'delivered',
  complete: 'delivered',
} as const;

/** Builds what the server holds when the driver reaches the step `stepName`. */
function buildStepDocuments(stepName: keyof typeof STEPS, fields?: Partial<Mission>) {
  const currentStep = STEPS[stepName];
  const inspections = (['departure', 'arrival'] as const)
    .filter((kind) => currentStep > STEPS[`${kind}Inspection`])
    .map((kind) => buildInspection({ kind }));
  const mission = buildMission({
    status: STATUS_BY_STEP[stepName],
    departureInspectionId: inspections[0]?.id ?? null,
    arrivalInspectionId: inspections[1]?.id ?? null,
    ...fields,
  });
  return {
    missions: [mission],
    missionPrices: [buildMissionPrice()],
    missionProgress: [buildMissionProgress({ currentStep })],
    inspections,
    photos: inspections.flatMap((inspection) =>
      buildRequiredPhotos(inspection, { uploadState: 'uploaded' }),
    ),
    signatures:
      stepName === 'complete' ? [buildSignature(), buildSignature({ role: 'recipient' })] : [],
  };
}

interface StepOptions {
  mission?: Partial<Mission>;
  documents?: DocumentsByCollection;
  services?: FakeServices;
}

/** Signs in as the driver and opens their mission at the step `stepName`. */
export async function renderStep(
  stepName: keyof typeof STEPS,
  { mission, documents, services = createFakeServices() }: StepOptions = {},
): Promise<FakeServices> {
  services.database.storeDocuments(buildStepDocuments(stepName, mission));
  await renderApp({ signedInAs: MEMBERS.driver, documents, services });
  await pressControl(/Lille to Antwerp/);
  return services;
}

export async function openMissionAction(name: string | RegExp): Promise<void> {
  await pressControl('Contacts, expenses and problems');
  await pressControl(name);
}

export async function addFormPhoto(buttonName = 'Add photo'): Promise<void> {
  await pressControl(buttonName);
  await pressControl('Take photo');
}

export async function drawStroke(points: StrokePoint[]): Promise<void> {
  await screen.findByLabelText(/^Signature pad/);
  await runInAct(() => fireGestureHandler(getByGestureTestId('signature-stroke'), points));
}

export function tapLevelSlider(): Promise<void> {
  return runInAct(() => fireGestureHandler(getByGestureTestId('level-tap'), [{ x: 64 }]));
}

export function readServerDocuments<Name extends CollectionName>(
  services: FakeServices,
  collection: Name,
) {
  return services.database.runQuery({ collection, filters: [], limit: 100 });
}

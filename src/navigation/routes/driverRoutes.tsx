import type { ChecklistAngle, InspectionKind } from '@/domain';
import { DamageScreen } from '@/src/screens/driver/DamageScreen';
import { DraftCameraScreen } from '@/src/screens/driver/DraftCameraScreen';
import { ExpenseScreen } from '@/src/screens/driver/ExpenseScreen';
import { ExpensesScreen } from '@/src/screens/driver/ExpensesScreen';
import { InspectionCameraScreen } from '@/src/screens/driver/InspectionCameraScreen';
import { MissionRunScreen } from '@/src/screens/driver/MissionRunScreen';
import { ReportProblemScreen } from '@/src/screens/driver/ReportProblemScreen';
import { SigningScreen } from '@/src/screens/driver/SigningScreen';
import { UploadsScreen } from '@/src/screens/driver/UploadsScreen';
import type { DraftKey } from '@/src/sync/outbox/draft';
import { Stack } from '../Stack';

export type DriverRouteParams = {
  MissionRun: { missionId: string };
  InspectionCamera: { missionId: string; kind: InspectionKind; firstAngle: ChecklistAngle };
  DraftCamera: { draftKey: DraftKey; angle: 'damage' | 'receipt' | 'problem' };
  Damage: { missionId: string; kind: InspectionKind; damageId?: string };
  Expenses: { missionId: string };
  Expense: { missionId: string; expenseId?: string };
  Signing: { missionId: string; role: 'releaser' | 'recipient' };
  ReportProblem: { missionId: string };
  Uploads: undefined;
};

/** On iOS, a signature or slider stroke from left to right could start the back gesture. */
const WITHOUT_BACK_GESTURE = { gestureEnabled: false };

export const driverRoutes = (
  <>
    <Stack.Screen name="MissionRun" component={MissionRunScreen} options={WITHOUT_BACK_GESTURE} />
    <Stack.Screen name="InspectionCamera" component={InspectionCameraScreen} />
    <Stack.Screen name="DraftCamera" component={DraftCameraScreen} />
    <Stack.Screen name="Damage" component={DamageScreen} />
    <Stack.Screen name="Expenses" component={ExpensesScreen} />
    <Stack.Screen name="Expense" component={ExpenseScreen} />
    <Stack.Screen name="Signing" component={SigningScreen} options={WITHOUT_BACK_GESTURE} />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    <Stack.Screen name="Uploads" component={UploadsScreen} />
  </>
);

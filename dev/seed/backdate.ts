import type { Invoice, Mission } from '@/domain';
import { adminFirestore } from '../emulators/adminDatabase';

// The functions stamp documents with the current time, so only the admin SDK can date them earlier.

/** Sets the last `statusHistory` entry, and the timestamps derived from it, to `time`. */
export async function backdateLastChange(mission: Mission, time: number): Promise<void> {
  const statusHistory = mission.statusHistory.map((change, index, history) =>
    index === history.length - 1 ? { ...change, occurredAt: time, recordedAt: time } : change,
  );
  await adminFirestore.doc(`missions/${mission.id}`).update({
    statusHistory,
    createdAt: Math.min(mission.createdAt, time),
    updatedAt: time,
    endedAt: mission.endedAt === null ? null : time,
  } satisfies Partial<Mission>);
}

export async function backdateEvent(eventId: string, recordedAt: number): Promise<void> {
  await adminFirestore.doc(`missionEvents/${eventId}`).update({ recordedAt });
}

/** Also clears `pdfKey`, so that sharing the invoice renders its PDF again with the new dates. */
export async function backdateInvoice(
  invoiceId: string,
  times: Pick<Invoice, 'createdAt' | 'issuedAt' | 'paidAt'>,
): Promise<void> {
  await adminFirestore.doc(`invoices/${invoiceId}`).update({ ...times, pdfKey: null });
}

import { AppError, EMPTY_DRIVER_DETAILS, reviseDocument, type DriverProfile } from '@/domain';
import { findActiveMembership, requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';

/** A driver edits their own profile, and a dispatcher that of any of their drivers. */
export const saveDriverProfile = defineCallable('saveDriverProfile', (input, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const { logisticsOrgId, driverId, details } = input;
    const driver = await findActiveMembership(logisticsOrgId, driverId, transaction);
    const editor =
      driver && userId === driverId
        ? driver
        : await requireDispatcher(logisticsOrgId, userId, transaction);
    if (!driver?.canDrive) {
      const message = `User ${driverId} is not an active driver of ${logisticsOrgId}.`;
      throw new AppError('driver_unavailable', message);
    }

    // A missing profile counts as revision 0, so two first saves conflict like any other edits.
    const profile: DriverProfile = (await findDocument(
      'driverProfiles',
      driver.id,
      transaction,
    )) ?? {
      ...EMPTY_DRIVER_DETAILS,
      id: driver.id,
      logisticsOrgId,
      driverId,
      revision: 0,
      lastEdit: null,
    };
    const nextProfile = reviseDocument(profile, details, input, {
      userId,
      fullName: editor.fullName,
    });
    if (nextProfile) transaction.set(getCollection('driverProfiles').doc(driver.id), nextProfile);
  }),
);

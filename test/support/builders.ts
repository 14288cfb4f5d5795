import {
  getInspectionId,
  getMembershipId,
  getMissionProgressId,
  getMissionSearchKeys,
  getSignatureId,
  HOUR_MS,
  NEW_VEHICLE_ACTIVITY,
  REQUIRED_ANGLES,
  toSearchKey,
  vehicleDetailsSchema,
  type Expense,
  type Fleet,
  type Inspection,
  type Membership,
  type Mission,
  type MissionPrice,
  type MissionProgress,
  type MissionRequest,
  type Organization,
  type Photo,
  type Signature,
  type Stop,
  type User,
  type Vehicle,
} from '@/domain';

// The defaults describe one world: mission-1 of client-org, which driver-1 of logistics-org drives.

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'driver-1',
    email: 'tomas@nordvia.example',
    fullName: 'Tomas Verbeke',
    phone: '+32 470 00 41 07',
    emailNotifications: true,
    billingName: null,
    billingAddress: null,
    taxId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: 'logistics-org',
    name: 'Nordvia Transfers',
    kind: 'logistics',
    logisticsOrgId: 'logistics-org',
    taxId: 'BE0123456749',
    phone: '+32 2 555 01 00',
    address: 'Havenlaan 86, 1000 Brussels',
    timeZone: 'Europe/Brussels',
    defaultCurrency: 'EUR',
    distanceUnit: 'km',
    archivedAt: null,
    closedAt: null,
    revision: 0,
    lastEdit: null,
    createdBy: 'dispatcher-1',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const { organizationId = 'logistics-org', userId = 'driver-1', role = 'driver' } = overrides;
  return {
    id: getMembershipId(organizationId, userId ?? 'invited'),
    userId,
    organizationId,
    organizationName: 'Nordvia Transfers',
    organizationKind: 'logistics',
    logisticsOrgId: 'logistics-org',
    role,
    canDrive: role === 'driver',
    status: 'active',
    inviteCode: null,
    inviteExpiresAt: null,
    invitedBy: null,
    inviteCommandId: null,
    hasEmailFailed: false,
    distanceUnit: 'km',
    revision: 0,
    lastEdit: null,
    fullName: 'Tomas Verbeke',
    email: 'tomas@nordvia.example',
    phone: '+32 470 00 41 07',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildFleet(overrides: Partial<Fleet> = {}): Fleet {
  return {
    id: 'fleet-1',
    organizationId: 'client-org',
    logisticsOrgId: 'logistics-org',
    name: 'Lille branch',
    revision: 0,
    lastEdit: null,
    createdBy: 'client-1',
    ...overrides,
  };
}

export type RegisteredVehicle = Vehicle & { plate: string };

export function buildVehicle(overrides: Partial<RegisteredVehicle> = {}): RegisteredVehicle {
  const { plate = 'GT-482-LM' } = overrides;
  return {
    ...NEW_VEHICLE_ACTIVITY,
    id: 'vehicle-1',
    fleetId: 'fleet-1',
    organizationId: 'client-org',
    logisticsOrgId: 'logistics-org',
    plate,
    plateCountry: 'F',
    plateSearchKey: toSearchKey(plate),
    vin: null,
    make: 'Peugeot',
    model: '308',
    color: 'Silver',
    energyType: 'petrol',
    odometerUnit: 'km',
    revision: 0,
    lastEdit: null,
    archivedAt: null,
    createdBy: 'client-1',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    address: '18 rue des Tisserands, Lille',
    locality: 'Lille',
    lat: 50.6329,
    lng: 3.0586,
    precision: 'exact',
    contactName: 'Marc Delorme',
    contactPhone: '+33 6 39 98 41 07',
    contactEmail: null,
    ...overrides,
  };
}

export function buildMissionRequest(overrides: Partial<MissionRequest> = {}): MissionRequest {
  return {
    vehicleId: 'vehicle-1',
    pickup: buildStop(),
    drop: buildStop({
      address: 'Zeilmakerskaai 42, Antwerp',
      locality: 'Antwerp',
      lat: 51.2194,
      lng: 4.4025,
      contactName: 'Lotte Claes',
      contactPhone: '+32 470 00 18 26',
    }),
    earliestPickup: Date.now() + HOUR_MS,
    deadline: Date.now() + 8 * HOUR_MS,
    clientReference: null,
    notes: 'Keys at the front desk. Car in bay 12.',
    ...overrides,
  };
}

/** Builds an `accepted` mission by default. A `requested` one has no driver. */
export function buildMission(overrides: Partial<Mission> = {}): Mission {
  const { status = 'accepted', driverId = status === 'requested' ? null : 'driver-1' } = overrides;
  const mission = {
    ...buildMissionRequest(),
    id: 'mission-1',
    reference: 'KR-1001',
    clientOrgId: 'client-org',
    clientOrgName: 'Belvoie Rental',
    logisticsOrgId: 'logistics-org',
    logisticsOrgName: 'Nordvia Transfers',
    dispatchPhone: '+32 2 555 01 00',
    fleetId: 'fleet-1',
    vehicle: vehicleDetailsSchema.parse(buildVehicle()),
    currency: 'EUR',
    status,
    statusHistory: [],
    formatVersion: 2,
    revision: 0,
    lastEdit: null,
    acknowledgedRevision: overrides.revision ?? 0,
    pendingChanges: [],
    custodyReports: [],
    removedDriverDeadlines: {},
    problems: [],
    snoozes: {},
    plannedPickupAt: null,
    closure: null,
    cancelReason: null,
    driverId,
    driverName: driverId && 'Tomas Verbeke',
    driverPhone: driverId && '+32 470 00 41 07',
    driverIds: driverId ? [driverId] : [],
    assignmentId: driverId && 'assignment-1',
    departureInspectionId: null,
    arrivalInspectionId: null,
    flags: [],
    createdBy: 'client-1',
    createdAt: Date.now(),
    updatedAt: Date.now(),
    endedAt: null,
    ...overrides,
  };
  return { searchKeys: getMissionSearchKeys(mission), ...mission };
}

export function buildMissionPrice(overrides: Partial<MissionPrice> = {}): MissionPrice {
  return {
    id: 'mission-1',
    logisticsOrgId: 'logistics-org',
    driverId: 'driver-1',
    missionId: overrides.id ?? 'mission-1',
    kind: 'transfer',
    feeChanges: [],
    correction: null,
    waitingRate: null,
    waitingMinutes: null,
    payableAt: null,
    priceCents: 15000,
    currency: 'EUR',
    invoiceId: null,
    ...overrides,
  };
}

const OWNED_DEFAULTS = { missionId: 'mission-1', ownerId: 'driver-1', revision: 1 };

export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  const { missionId, ownerId, kind = 'departure' } = { ...OWNED_DEFAULTS, ...overrides };
  return {
    ...OWNED_DEFAULTS,
    id: getInspectionId(missionId, kind, ownerId),
    kind,
    odometerKm: kind === 'departure' ? 50_000 : 50_125,
    odometerUnit: null,
    fuelPercent: kind === 'departure' ? 75 : 65,
    keyCount: null,
    hasPapers: null,
    hasChargingCable: null,
    notes: '',
    completedAt: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...OWNED_DEFAULTS,
    id: 'photo-1',
    angle: 'front',
    inspectionId: null,
    expenseId: null,
    missionEventId: null,
    takenAt: Date.now(),
    lat: 50.6329,
    lng: 3.0586,
    damage: null,
    storageKey: null,
    sha256: null,
    uploadState: 'pending',
    ...overrides,
  };
}

/** Builds the nine photos that complete `inspection`. */
export function buildRequiredPhotos(inspection: Inspection, overrides: Partial<Photo> = {}) {
  const { id: inspectionId, missionId, ownerId } = inspection;
  return REQUIRED_ANGLES.map((angle) =>
    buildPhoto({
      id: `${inspectionId}_${angle}`,
      angle,
      inspectionId,
      missionId,
      ownerId,
      ...overrides,
    }),
  );
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...OWNED_DEFAULTS,
    id: 'expense-1',
    category: 'fuel',
    amountCents: 2000,
    currency: 'EUR',
    spentAt: '2027-01-12',
    receiptPhotoId: 'receipt-1',
    invoiceId: null,
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  const { missionId, ownerId, role = 'driver' } = { ...OWNED_DEFAULTS, ...overrides };
  return {
    ...OWNED_DEFAULTS,
    id: getSignatureId(missionId, role, ownerId),
    role,
    signerName: role === 'driver' ? 'Tomas Verbeke' : 'Lotte Claes',
    strokesSvg: 'M80 200L160 80L220 210L300 110L380 190L520 120',
    remarks: '',
    unsignedReason: null,
    signerEmail: null,
    statement: null,
    signedAt: Date.now(),
    ...overrides,
  };
}

export function buildMissionProgress(overrides: Partial<MissionProgress> = {}): MissionProgress {
  const { missionId, ownerId } = { ...OWNED_DEFAULTS, ...overrides };
  return {
    ...OWNED_DEFAULTS,
    id: getMissionProgressId(missionId, ownerId),
    currentStep: 4,
    trackingStatus: 'background',
    lastPoint: { lat: 51.02, lng: 3.73, speedKmh: 100, recordedAt: Date.now() },
    sentAt: null,
    receivedAt: null,
    routePolyline: '',
    distanceMeters: 79_000,
    ...overrides,
  };
}

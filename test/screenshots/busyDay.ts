import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { HOUR_MS, MINUTE_MS, type Mission } from '@/domain';
import { buildMission, buildMissionProgress } from '../support/builders';
import {
  createTestMember,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import { buildProblemSummary } from '../support/missionBuilders';
import { buildStatusHistory } from '../support/missionDetailBuilders';
import {
  buildDriverProfile,
  buildTownStop,
  getTomorrowWindow,
  TOWNS,
} from '../support/planBuilders';
import { buildClientCharge, buildRateCard } from '../support/pricingBuilders';

const { lille, kortrijk, ghent, antwerp, liege, marseille } = TOWNS;
type Town = typeof lille;

const MODELS = ['Volkswagen Golf', 'Fiat 500', 'Seat Leon', 'Ford Focus', 'Opel Astra', 'Kia Ceed'];
const OTHER_DRIVERS = [
  { fullName: 'Jonas Reuter', homeTown: ghent },
  { fullName: 'Sanne Kuiper', homeTown: antwerp },
  { fullName: 'Matteo Bellini', homeTown: kortrijk },
  { fullName: 'Luc Peeters', homeTown: liege },
  { fullName: 'Inès Carpentier', homeTown: lille, weekdaysOff: [0, 1, 2, 3, 4, 5, 6] },
  { fullName: 'Noor Maes', homeTown: ghent, licenceExpiryDate: '2026-06-30' },
];

/** Stores seven drivers and their rates. Returns the mission fields that name each driver. */
async function storeTeam(company: TestCompany) {
  const logisticsOrgId = company.logisticsOrg.id;
  const otherDrivers = await Promise.all(
    OTHER_DRIVERS.map(async ({ fullName, ...details }) => ({
      user: await createTestMember(company.logisticsOrg, { role: 'driver', fullName }),
      details,
    })),
  );
  const drivers = [{ user: company.driver, details: { homeTown: lille } }, ...otherDrivers];
  await storeDocuments(
    'driverProfiles',
    drivers.map(({ user, details }) =>
      buildDriverProfile({ ...details, logisticsOrgId, driverId: user.id }),
    ),
  );
  await storeDocuments('rateCards', [
    buildRateCard({
      kind: 'driver',
      logisticsOrgId,
      baseCents: 3000,
      perKmCents: 60,
      minimumCents: 0,
    }),
  ]);
  return drivers.map(({ user }) => ({ driverId: user.id, driverName: user.fullName }));
}

function describeTransfer(index: number, from: Town, to: Town): Partial<Mission> {
  const [make = '', model = ''] = MODELS[index % MODELS.length]!.split(' ');
  const plate = `2-KDR-${615 + index * 7}`;
  return {
    reference: `KR-${1001 + index}`,
    pickup: buildTownStop(from),
    drop: buildTownStop(to),
    vehicle: { ...buildMission().vehicle, plateCountry: 'B', plate, make, model },
  };
}

function getWindow(startHours: number, hourCount = 4) {
  const earliestPickup =
    Math.round(Date.now() / (15 * MINUTE_MS)) * 15 * MINUTE_MS + startHours * HOUR_MS;
  return { earliestPickup, deadline: earliestPickup + hourCount * HOUR_MS };
}

function storePosition({ id, driverId, pickup, drop }: Mission, ageMs: number) {
  const position = { lat: (pickup.lat + drop.lat) / 2, lng: (pickup.lng + drop.lng) / 2 };
  const lastPoint = { ...position, speedKmh: 100, recordedAt: Date.now() - ageMs };
  return storeDocuments('missionProgress', [
    buildMissionProgress({ missionId: id, ownerId: driverId!, lastPoint, distanceMeters: 40_000 }),
  ]);
}

/** Stores a day around the current time, with three attention items. */
export async function storeBusyDay(company: TestCompany): Promise<void> {
  const [tomas, jonas, sanne, matteo, luc] = await storeTeam(company);
  const inTransit = {
    status: 'in_transit',
    statusHistory: buildStatusHistory('in_transit', Date.now() - 30 * MINUTE_MS),
    ...getWindow(-1),
  } as const;
  const breakdown = { flags: ['problem_reported' as const], problems: [buildProblemSummary()] };
  const transfers: [Town, Town, Partial<Mission>][] = [
    [ghent, liege, { status: 'requested', ...getWindow(2, 6) }],
    [lille, antwerp, { status: 'requested', ...getWindow(3) }],
    [lille, antwerp, { ...tomas, ...inTransit }],
    [kortrijk, ghent, { ...jonas, ...inTransit }],
    [antwerp, liege, { ...sanne, ...inTransit, revision: 1, acknowledgedRevision: 0 }],
    [kortrijk, antwerp, { ...matteo, ...inTransit, ...breakdown }],
    [liege, ghent, { ...luc, ...inTransit }],
    [ghent, lille, { ...tomas, ...getWindow(1, 6) }],
    [liege, antwerp, { ...sanne, ...getWindow(2) }],
    [
      ghent,
      kortrijk,
      { ...tomas, status: 'completed', endedAt: Date.now() - 3 * HOUR_MS, ...getWindow(-4.5) },
    ],
    [antwerp, ghent, { status: 'requested', ...getWindow(26) }],
    [lille, liege, { ...luc, ...getWindow(50) }],
  ];
  for (const [index, [from, to, fields]] of transfers.entries()) {
    const mission = await storeMission(company, {
      ...describeTransfer(index, from, to),
      ...fields,
    });
    const { id, clientOrgId, logisticsOrgId } = mission;
    await storeDocuments('clientCharges', [
      buildClientCharge({ id, missionId: id, clientOrgId, logisticsOrgId }),
    ]);
    if (mission.status !== 'in_transit') continue;
    await storePosition(mission, mission.driverId === luc?.driverId ? 17 * MINUTE_MS : 0);
  }
}

/** Stores 16 requests for tomorrow, of which one cannot be driven in time. */
export async function storeTomorrowRequests(company: TestCompany): Promise<void> {
  await storeTeam(company);
  const towns = [lille, kortrijk, ghent, antwerp, liege];
  for (let index = 0; index < 16; index++) {
    const from = towns[index % towns.length]!;
    const to = index === 15 ? marseille : towns[(index + 1 + (index % 3)) % towns.length]!;
    const startHour = 7 + (index % 4) * 2;
    await storeMission(company, {
      ...describeTransfer(index, from, to),
      status: 'requested',
      ...getTomorrowWindow(startHour, startHour + 7),
    });
  }
}

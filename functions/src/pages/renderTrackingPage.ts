import carOutlines from '@/assets/carOutlines.json';
import {
  formatDistance,
  getPlateLabel,
  getStatusTime,
  getVehicleName,
  isPositionStale,
  MISSION_STATUS_LABELS,
  toDialableNumber,
  type DistanceUnit,
  type Mission,
  type MissionStatus,
} from '@/domain';
import { DOCUMENT_LOCALE } from '../common/formatDateTime';
import { html, type Html } from './html';
import { WAYPOINT_COUNT, type Trip } from './loadTrip';
import { renderPage } from './pageLayout';
import {
  formatDayAndTime,
  formatTime,
  getHeadline,
  listMilestones,
  type Headline,
  type Milestone,
  type Tone,
} from './trackingText';

export interface TrackingPage {
  mission: Mission;
  trip: Trip | null;
  distanceUnit: DistanceUnit;
  photoUrl: string | null;
  /** Present after delivery. `findings` is empty only if all is well. */
  report: { url: string; findings: string[] } | null;
  now: number;
}

const REFRESH_INTERVAL_SECONDS = 60;

const STATUS_TONES: Record<MissionStatus, Tone> = {
  requested: 'muted',
  assigned: 'muted',
  accepted: 'accent',
  picked_up: 'accent',
  in_transit: 'accent',
  delivered: 'success',
  completed: 'success',
  closed: 'warning',
  cancelled: 'danger',
};

const ICON_PATHS = {
  car: 'M4 12l2-5h12l2 5v5H4zM4 12h16M7 17v2M17 17v2M7.5 14.5h1M15.5 14.5h1',
  check: 'M7 12.5l3.5 3.5 6.5-7.5',
  phone:
    'M6 3h3l2 5-2.5 1.5a12 12 0 0 0 6 6L16 13l5 2v3a3 3 0 0 1-3 3A16 16 0 0 1 3 6a3 3 0 0 1 3-3z',
  report: 'M6 3h8l4 4v14H6zM14 3v4h4M9 12h6M9 16h6',
};

function renderIcon(name: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

function renderHeader({ logisticsOrgName, status }: Mission): Html {
  const [initial] = logisticsOrgName;
  return html`<header>
    <span class="initial" aria-hidden="true">${initial}</span>
    <strong>${logisticsOrgName}</strong>
    <span class="pill ${STATUS_TONES[status]}">${MISSION_STATUS_LABELS[status]}</span>
  </header>`;
}

function renderHeadline({ lead, time, verdict, note }: Headline): Html {
  if (!time)
    return html`<section class="ending">
      <h1>${lead}</h1>
      <p>${note}</p>
    </section>`;
  return html`<section class="headline">
    <h1><span>${lead}</span> <time>${time}</time></h1>
    <p>${verdict && html`<strong class="${verdict.tone}">${verdict.text}</strong>`} ${note}</p>
  </section>`;
}

function renderTown(name: string, time: string | null, index: number): Html {
  const left = (100 * index) / (WAYPOINT_COUNT + 1);
  return html`<li style="--left: ${left}%"><strong>${name}</strong> ${time}</li>`;
}

/** The town at an end of the track also takes the space of a missing waypoint beside it. */
function getEndWidth(adjacentWaypoint: Trip['waypoints'][number] | undefined): string {
  return adjacentWaypoint ? '23%' : '50%';
}

function renderTrip({ mission, distanceUnit, now }: TrackingPage, trip: Trip): Html {
  const { pickup, drop } = mission;
  const { estimate, waypoints, nearestTownName, updatedAt } = trip;
  const startedAt = getStatusTime(mission, 'in_transit');
  // Waypoints are evenly spaced, so the marker must not fall behind the last one.
  const passedFraction = (waypoints.findLastIndex(Boolean) + 1) / (WAYPOINT_COUNT + 1);
  const percent = Math.round(100 * Math.max(trip.completedFraction, passedFraction));
  const formatKm = (distanceKm: number) =>
    formatDistance(distanceKm, distanceUnit, DOCUMENT_LOCALE);
  const updateTime = formatDayAndTime(updatedAt, drop, now);

  return html`<section class="trip" style="--progress: ${percent}%" aria-label="Progress">
    <div class="track"><span class="marker">${renderIcon('car')}</span></div>
    <ol
      style="--start-width: ${getEndWidth(waypoints[0])}; --end-width: ${getEndWidth(waypoints.at(-1))}"
    >
      ${renderTown(pickup.locality, startedAt === null ? null : formatTime(startedAt, pickup), 0)}
      ${waypoints.map((waypoint, index) => waypoint && renderTown(waypoint.townName, formatTime(waypoint.passedAt, drop), index + 1))}
      ${renderTown(drop.locality, estimate && formatTime(estimate.arrivalAt, drop), WAYPOINT_COUNT + 1)}
    </ol>
    <p>
      <span><strong>${formatKm(trip.remainingKm)} to go</strong> of ${formatKm(trip.totalKm)}</span>
      ${
        isPositionStale(updatedAt, now)
          ? html`<span class="warning">Position not updated since ${updateTime}</span>`
          : html`<span
              >${nearestTownName ? `Near ${nearestTownName} at` : 'Updated'} ${updateTime}</span
            >`
      }
    </p>
  </section>`;
}

function renderVehicle({ mission: { vehicle, clientOrgName }, photoUrl }: TrackingPage): Html {
  const outline = carOutlines.side.map(
    ({ d, strokeWidth }) => html`<path d="${d}" stroke-width="${strokeWidth * 2}" />`,
  );
  return html`<section class="card vehicle">
    ${
      photoUrl
        ? html`<img src="${photoUrl}" alt="The car at pickup" />`
        : html`<svg viewBox="0 0 320 200" aria-hidden="true">${outline}</svg>`
    }
    <div>
      <h2>${getVehicleName(vehicle)}</h2>
      <p>From ${clientOrgName}</p>
      <span class="plate"
        >${vehicle.plateCountry && html`<b>${vehicle.plateCountry}</b>`}<span
          >${getPlateLabel(vehicle)}</span
        ></span
      >
    </div>
  </section>`;
}

function renderFindings(findings: string[]): Html {
  if (findings.length === 0) {
    return html`<section class="card findings success">
      <h2>No loss or remark was recorded</h2>
    </section>`;
  }
  return html`<section class="card findings warning">
    <h2>Recorded in the report</h2>
    <ul>
      ${findings.map((finding) => html`<li>${finding}</li>`)}
    </ul>
  </section>`;
}

function renderMilestone({ label, time, state }: Milestone): Html {
  return html`<li class="${state}" aria-current="${state === 'current' ? 'step' : 'false'}">
    <span class="dot">${state === 'done' && renderIcon('check')}</span>
    <strong>${label}</strong><span class="time">${time}</span>
  </li>`;
}

/** The last digits of a number are the same in its national and its international form. */
const COMPARED_DIGIT_COUNT = 8;

/** Returns `null` if the office's number is the driver's, as it can be in a one-person company. */
function getPublicPhone({ dispatchPhone, driverPhone }: Mission): string | null {
  if (dispatchPhone === null) return null;
  const phone = toDialableNumber(dispatchPhone);
  const driverDigits = driverPhone && toDialableNumber(driverPhone).slice(-COMPARED_DIGIT_COUNT);
  return driverDigits && phone.endsWith(driverDigits) ? null : phone;
}

function renderActions({ mission, report }: TrackingPage): Html {
  const { logisticsOrgName } = mission;
  const phone = getPublicPhone(mission);
  return html`<section class="actions">
    ${report && html`<a class="button" href="${report.url}">${renderIcon('report')}Condition report (PDF)</a>`}
    ${phone && html`<a class="button ${report && 'secondary'}" href="tel:${phone}">${renderIcon('phone')}Call ${logisticsOrgName}</a>`}
  </section>`;
}

export function renderTrackingPage(page: TrackingPage): string {
  const { mission, trip, report, now } = page;
  const estimate = trip?.estimate ?? null;
  const body = html`
    ${renderHeader(mission)} ${renderHeadline(getHeadline(mission, estimate, now))}
    ${trip && renderTrip(page, trip)} ${renderVehicle(page)}
    ${report && renderFindings(report.findings)}
    <ol class="milestones">
      ${listMilestones(mission, estimate, now).map(renderMilestone)}
    </ol>
    ${renderActions(page)}
  `;
  return renderPage({
    title: `${getVehicleName(mission.vehicle)} to ${mission.drop.locality} · ${mission.logisticsOrgName}`,
    body,
    footerText: 'Tracking by Keyroute · Times are local',
    refresh: mission.status === 'in_transit' ? String(REFRESH_INTERVAL_SECONDS) : undefined,
  });
}

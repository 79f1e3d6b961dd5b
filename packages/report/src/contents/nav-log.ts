import { formatBearing, formatNumber, MINUTE_MS } from '@turboprop/aero';
import { figure } from '@turboprop/calculators';
import type { Kneeboard, LatLon, ReportTable } from '@turboprop/domain';
import { formatCoordinates, magneticVariationDeg } from '@turboprop/navdata';
import { levelName, type NavLogLeg } from '@turboprop/planner';
import { divertsAt } from './alternate-section.ts';
import type { FlightFacts } from './flight-facts.ts';

/** The last column takes its unit when it is shown. */
const COLUMNS = [
  'To',
  'Crs\n°M',
  'Dist\nnm',
  'Wind\n°T/kt',
  'GS\nkt',
  'Time\nmin',
  'ETA\nUTC',
  'Fuel',
];
const NONE = '';
const NO_WIND = '–';

const degrees = (deg: number) => formatBearing(deg).slice(0, -1);
const clock = (at: Date) => at.toISOString().slice(11, 16);
const fuelLeft = (fuelLb: number) => figure(fuelLb, 'weight', { round: 'down' });

function windOf({ coverage, windDirDeg, windKt }: NavLogLeg): string {
  if (coverage === 0) return NO_WIND;
  return windKt < 0.5 ? 'Calm' : `${degrees(windDirDeg)}/${formatNumber(windKt)}`;
}

export function navLogPart(facts: FlightFacts, approachLb: number): Kneeboard['log'] {
  const { plan, flown } = facts;
  const { legs, flight, trip } = flown;
  const etd = new Date(plan.etd);
  const magnetic = (courseDeg: number, place: LatLon) =>
    degrees(courseDeg - magneticVariationDeg(place, etd));
  const after = (minutes: number) => clock(new Date(etd.getTime() + minutes * MINUTE_MS));
  const takeoffFuel = fuelLeft(trip.fuelLb - trip.taxiFuelLb);
  const rows: ReportTable['rows'] = [
    { cells: [plan.departure.airport.icao, NONE, NONE, NONE, NONE, NONE, after(0), takeoffFuel] },
  ];

  // A line's miles and minutes are those between rounded totals, so that each column adds up.
  const sum = { nm: 0, min: 0 };
  for (const leg of legs) {
    const before = { nm: Math.round(sum.nm), min: Math.round(sum.min) };
    sum.nm += leg.distanceNm;
    sum.min += leg.timeMin;
    const level = leg.ident === 'TOC' ? `\n${levelName(flown, leg.altitudeFt)}` : '';
    rows.push({
      cells: [
        leg.ident + level,
        magnetic(leg.courseDeg, leg.start),
        formatNumber(Math.round(sum.nm) - before.nm),
        windOf(leg),
        formatNumber(leg.groundSpeedKt),
        formatNumber(Math.round(sum.min) - before.min),
        after(Math.round(sum.min)),
        fuelLeft(leg.fuelRemainingLb),
      ],
    });
  }
  rows.push({
    cells: ['Total', NONE, formatNumber(sum.nm), NONE, NONE, formatNumber(sum.min), NONE, NONE],
    strong: true,
  });

  if (trip.alternate) {
    const { icao, altitudeFt, courseDeg, flownNm, timeMin, fuelLb } = trip.alternate;
    rows.push({
      cells: [
        `${icao}\n${levelName(flown, altitudeFt)}`,
        magnetic(courseDeg, plan.arrival.airport),
        formatNumber(flownNm),
        NONE,
        formatNumber((60 * flownNm) / timeMin),
        formatNumber(timeMin),
        clock(divertsAt(facts)),
        fuelLeft(flight.landingFuelLb - approachLb - fuelLb),
      ],
    });
  }

  const unnamed = legs
    .filter(({ ident, to }) => ident.startsWith('WP') && !to.startsWith(ident))
    .map(({ ident, end }) => `${ident}: ${formatCoordinates(end)}`);
  return {
    title: 'Navigation log',
    table: { columns: COLUMNS, rows },
    sources: [
      [
        'Courses are those at the start of each line. Fuel is what is left.',
        approachLb > 0 && 'At the destination that is before the approach.',
        trip.alternate && 'The last line is to the alternate.',
      ]
        .filter(Boolean)
        .join(' '),
      ...(unnamed.length > 0 ? [unnamed.join(' · ')] : []),
      ...facts.airLabels,
    ],
  };
}

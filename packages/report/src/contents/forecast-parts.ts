import { distanceNm, formatLevel, formatNumber } from '@turboprop/aero';
import { FIGURE } from '@turboprop/calculators';
import { formatInstant, type ReportPart, type WindColumn, type WindLevel } from '@turboprop/domain';
import { briefingLabels, type FlightFacts } from './flight-facts.ts';

export const windText = ({
  windDirDeg,
  windKt,
}: Pick<WindLevel, 'windDirDeg' | 'windKt'>): string =>
  windKt < 0.5 ? 'Calm' : `${FIGURE.bearing(windDirDeg)} ${formatNumber(windKt)}\u00a0kt`;

/** From the ground to one level beyond those that the flight is between. */
function levelTable(levels: readonly WindLevel[], { flown }: FlightFacts): ReportPart['table'] {
  const cruiseFt = Math.max(...flown.legs.map(({ altitudeFt }) => altitudeFt));
  const sorted = [...levels].sort((a, b) => a.altitudeFt - b.altitudeFt);
  const above = sorted.findIndex(({ altitudeFt }) => altitudeFt >= cruiseFt);
  const shown = above < 0 ? sorted : sorted.slice(0, above + 2);
  return {
    columns: ['Level', 'Wind, true', 'OAT'],
    rows: shown.map((level) => ({
      cells: [
        formatLevel(Math.round(level.altitudeFt / 100) * 100),
        windText(level),
        level.tempC == null ? 'Not given' : FIGURE.temperature(level.tempC),
      ],
    })),
  };
}

const placeOf = ({ lat, lon }: WindColumn): string =>
  `${Math.abs(lat).toFixed(1)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lon).toFixed(1)}°${lon < 0 ? 'W' : 'E'}`;

function columnPart(column: WindColumn, facts: FlightFacts): ReportPart {
  const [sample] = briefingLabels(facts);
  const source = sample ?? (column.name ? 'FB bulletin' : 'GRIB2 forecast');
  return {
    title: `${column.name ?? placeOf(column)}, valid ${formatInstant(column.validAt)}`,
    table: levelTable(column.levels, facts),
    sources: [source],
  };
}

/** The winds that the flight was worked with: each station or point, by level. */
export function forecastParts(facts: FlightFacts): ReportPart[] {
  const { plan, briefing, flown } = facts;
  if (flown.winds.source === 'typed') {
    const table = levelTable(plan.cruise.winds!, facts);
    return [{ title: 'The whole route', table, sources: ['Entered by the pilot'] }];
  }
  const columns = briefing?.winds.status === 'fetched' ? briefing.winds.items : [];
  const start = plan.departure.airport;
  return [...columns]
    .sort((a, b) => distanceNm(start, a) - distanceNm(start, b))
    .map((column) => columnPart(column, facts));
}

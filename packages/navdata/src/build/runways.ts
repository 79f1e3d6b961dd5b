import { distanceNm, FT_PER_NM, initialCourseDeg, wrapDeg, wrapSignedDeg } from '@turboprop/aero';
import type { LatLon, Runway } from '@turboprop/domain';
import { readSurface } from './surface.ts';

/** A runway end as a source gives it. Any figure may be missing or wrong. */
export interface SourceEnd {
  ident: string;
  position?: LatLon;
  elevFt?: number;
  headingDeg?: number;
  displacedFt?: number;
  toraFt?: number;
  asdaFt?: number;
  ldaFt?: number;
}

export interface SourceStrip {
  lengthFt: number;
  surface: string;
  ends: SourceEnd[];
}

interface Field extends LatLon {
  elevFt: number | null;
  variationDeg: number;
}

/** An airport is kept when it has a runway this long. */
const QUALIFYING_FT = 2500;
const SHORTEST_LISTED_FT = 1000;
const AGREEMENT_DEG = 5;
/** Runway numbers lag the variation by decades, but never by this much. */
const OFF_NUMBER_DEG = 35;
/** Antarctic runways are numbered from grid north. */
const GRID_NUMBERS_BELOW_LAT = -60;
const END_TO_FIELD_FT = 400;
const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const apartDeg = (a: number, b: number) => Math.abs(wrapSignedDeg(a - b));

/** "9" becomes "09". */
const tidyIdent = (ident: string) =>
  ident
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^\d(?!\d)/, '0$&');

/** The direction that an ident names: magnetic, unless it ends in T. */
function numberedDeg(ident: string): number | undefined {
  if (COMPASS.includes(ident)) return COMPASS.indexOf(ident) * 22.5;
  const digits = /^\d{2,3}(?!\d)/.exec(ident)?.[0];
  const deg = Number(digits) * (digits?.length === 2 ? 10 : 1);
  return deg <= 360 ? deg : undefined;
}

/** From the two ends' positions, if they lie about a runway's length apart. */
function surveyedDeg(end: SourceEnd, far: SourceEnd | undefined, lengthFt: number) {
  if (!end.position || !far?.position) return undefined;
  const ratio = (distanceNm(end.position, far.position) * FT_PER_NM) / lengthFt;
  return ratio > 0.5 && ratio < 2 ? initialCourseDeg(end.position, far.position) : undefined;
}

function heading(end: SourceEnd, ident: string, surveyed: number | undefined, field: Field) {
  const numbered = numberedDeg(ident);
  if (numbered === undefined) return undefined;
  const estimate = wrapDeg(numbered + (ident.endsWith('T') ? 0 : field.variationDeg));

  const stated = end.headingDeg;
  // With nothing to confirm it, a heading that only repeats the number is magnetic, not true.
  const confirmed =
    stated !== undefined &&
    (surveyed === undefined
      ? apartDeg(stated, numbered) > 0 || apartDeg(stated, estimate) <= AGREEMENT_DEG
      : apartDeg(stated, surveyed) <= AGREEMENT_DEG);
  const measured = (confirmed ? [stated] : [surveyed, surveyed && stated]).find(
    (deg) =>
      deg !== undefined &&
      (field.lat < GRID_NUMBERS_BELOW_LAT ||
        Math.min(apartDeg(deg, estimate), apartDeg(deg, numbered)) <= OFF_NUMBER_DEG),
  );
  return { headingDeg: wrapDeg(measured ?? estimate), headingEstimated: measured === undefined };
}

function slopePct(end: SourceEnd, far: SourceEnd | undefined, lengthFt: number, field: Field) {
  const believable = (elevFt: number | undefined): elevFt is number =>
    elevFt !== undefined && Math.abs(elevFt - (field.elevFt ?? elevFt)) <= END_TO_FIELD_FT;
  const farFt = far?.elevFt;
  return believable(end.elevFt) && believable(farFt)
    ? (100 * (farFt - end.elevFt)) / lengthFt
    : null;
}

function runwayEnds({ lengthFt, surface: text, ends }: SourceStrip, field: Field): Runway[] {
  const surface = readSurface(text);
  if (surface === 'water' || lengthFt < SHORTEST_LISTED_FT) return [];
  return ends.flatMap((end, i) => {
    const far = ends[1 - i];
    const ident = tidyIdent(end.ident);
    const direction = heading(end, ident, surveyedDeg(end, far, lengthFt), field);
    // Without a direction it is a helipad or an open field. 09W is a water lane.
    if (!direction || /^\d+W$/.test(ident)) return [];
    return {
      ident,
      ...direction,
      lengthFt: Math.min(lengthFt, end.toraFt ?? lengthFt, end.asdaFt ?? lengthFt),
      landingFt: Math.max(0, Math.min(lengthFt, end.ldaFt ?? lengthFt - (end.displacedFt ?? 0))),
      slopePct: slopePct(end, far, lengthFt, field),
      surface,
    };
  });
}

/** The land runway ends of an airport, longest strip first; none if the airport does not qualify. */
export function cleanRunways(strips: SourceStrip[], field: Field): Runway[] {
  const usable = strips
    .map((strip) => ({ lengthFt: strip.lengthFt, ends: runwayEnds(strip, field) }))
    .filter(({ ends }) => ends.length > 0)
    .sort((a, b) => b.lengthFt - a.lengthFt);
  if ((usable[0]?.lengthFt ?? 0) < QUALIFYING_FT) return [];

  // Some sources give a grass strip the same number as the paved runway beside it.
  const taken = new Map<string, number>();
  return usable
    .flatMap(({ ends }) => ends)
    .map((runway) => {
      const count = (taken.get(runway.ident) ?? 0) + 1;
      taken.set(runway.ident, count);
      return count === 1 ? runway : { ...runway, ident: `${runway.ident} (${count})` };
    });
}

import type { Runway } from '@turboprop/domain';

// Surfaces are free text in several languages, so each is matched by the start of its words.
const WATER = /\bWAT/;
const PAVED = /\b(ASP|ASF|ASHP|APSH|CON|CEM|PEM|BIT|TAR|PAVE|MAC|SEALED|CHIPSEAL|PFC|COP|PER|BRI)/;
const UNPAVED = new RegExp(
  '\\b(TURF|GR[AESO]|GRVL?\\b|GVL|GR\\b|DIRT|E[AE]RT|SAN|CLA|SOIL|SOD|SOFT|PI[CÇ]|TER|SAIBRO|ICE|SNO|' +
    'COR|CAL|CRUSH|LAT|LOAM|MURRAM|OIL|STONE|SALT|LAKEBED|UNPAVED|UNSEALED|SHAL)',
);

/** A runway that is paved only in part counts as unpaved, since the tables are for pavement. */
export function readSurface(text: string): Runway['surface'] | 'water' {
  const words = text.toUpperCase().replace('GROOVED', '');
  if (WATER.test(words)) return 'water';
  if (UNPAVED.test(words)) return 'unpaved';
  return PAVED.test(words) ? 'paved' : 'unknown';
}

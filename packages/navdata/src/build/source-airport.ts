import type { Frequency, LatLon } from '@turboprop/domain';
import type { SourceStrip } from './runways.ts';

/** An airport as one source, or two merged, describe it. */
export interface SourceAirport extends LatLon {
  /** The codes that could name it, best first. */
  codes: string[];
  /** Codes that find it but never name it. */
  aliases: string[];
  name: string;
  /** Ends with the country. */
  place: string;
  elevFt: number | null;
  /** Higher for larger airports and those with airline service. */
  importance: number;
  strips: SourceStrip[];
  frequencies: Frequency[];
}

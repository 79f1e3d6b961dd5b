import type { LatLon } from '@turboprop/domain';
import type { PhaseName } from './flyer.ts';

export interface ProfilePoint extends LatLon {
  nm: number;
  altitudeFt: number;
  /** Of the stretch that ends here, as are the wind and temperature. A step climb is `climb`. */
  phase: PhaseName;
  /** Since takeoff. */
  timeMin: number;
  fuelLb: number;
  fuelRemainingLb: number;
  weightLb: number;
  /** The course and the wind are true. */
  courseDeg: number;
  windDirDeg: number;
  windKt: number;
  oatC: number;
  isaDevC: number;
  /** False where zero wind and ISA stand in for a missing forecast. */
  covered: boolean;
}

import type { Quantity } from '@turboprop/domain';
import { z } from 'zod';

const column = (label: string, quantity: Quantity) => ({ label, quantity });

/** Every axis and output that a table may have. Values are in the quantity's stored unit. */
export const COLUMNS = {
  pressureAltitudeFt: column('Pressure altitude', 'altitude'),
  oatC: column('OAT', 'temperature'),
  isaDevC: column('ISA deviation', 'temperatureDifference'),
  weightLb: column('Weight', 'weight'),
  headwindKt: column('Headwind', 'speed'),
  slopePct: column('Slope', 'percent'),
  referenceFt: column('Distance before correction', 'runwayLength'),
  correctedFt: column('Corrected distance', 'runwayLength'),
  v1Kt: column('V1', 'speed'),
  vrKt: column('VR', 'speed'),
  v2Kt: column('V2', 'speed'),
  vrefKt: column('VREF', 'speed'),
  stallKcas: column('Stall speed', 'speed'),
  fieldLengthFt: column('Field length', 'runwayLength'),
  allEngineFt: column('Takeoff to 50 ft', 'runwayLength'),
  accelerateStopFt: column('Accelerate-stop', 'runwayLength'),
  accelerateGoFt: column('Accelerate-go', 'runwayLength'),
  distanceFt: column('Landing distance', 'runwayLength'),
  groundRollFt: column('Ground roll', 'runwayLength'),
  maxWeightLb: column('Climb-limited weight', 'weight'),
  torquePct: column('Torque', 'percent'),
  timeMin: column('Time', 'time'),
  fuelLb: column('Fuel', 'weight'),
  distanceNm: column('Distance', 'distance'),
  tasKt: column('True airspeed', 'speed'),
  iasKt: column('Indicated airspeed', 'speed'),
  fuelFlowLbPerHr: column('Total fuel flow', 'fuelFlow'),
  rateFpm: column('Rate of climb', 'verticalSpeed'),
  gradientPct: column('Gradient', 'percent'),
  ceilingFt: column('Ceiling', 'altitude'),
};

export type ColumnName = keyof typeof COLUMNS;

export const columnNameSchema = z.enum(Object.keys(COLUMNS) as ColumnName[]);

import type { Airframe, Variant } from '@turboprop/domain';
import { A } from './a.ts';
import { AIRFRAMES } from './airframes.ts';
import { B } from './b.ts';
import type { Parameter } from './parameter.ts';

export type ParameterName = keyof typeof B;
export type ParameterSet = Partial<Record<ParameterName, Parameter>>;

/** Everything that the physics needs to know about one variant. */
export interface Aircraft extends Record<ParameterName, number> {
  airframe: Airframe;
}

export const PARAMETER_SETS: Record<Variant, ParameterSet> = { A, B };

const valuesOf = (sheet: ParameterSet) =>
  Object.fromEntries(Object.entries(sheet).map(([name, { value }]) => [name, value]));

/** A takes from B whatever its own sheet leaves out. */
export const deriveA = (b: Aircraft): Aircraft => ({ ...b, ...valuesOf(A), airframe: AIRFRAMES.A });

const b = { ...valuesOf(B), airframe: AIRFRAMES.B } as Aircraft;

export const AIRCRAFT: Record<Variant, Aircraft> = { A: deriveA(b), B: b };

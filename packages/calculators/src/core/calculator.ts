import type {
  Airport,
  RememberedClimbs,
  Result,
  Runway,
  Selectors,
  TableKind,
} from '@turboprop/domain';
import type { Answer, RunwayBar } from './answer.ts';
import type { InputGroup, InputValues } from './input.ts';
import type { Notes, Worksheet } from './worksheet.ts';

export type FlightStage = 'takeoff' | 'enRoute' | 'landing';

/** What a calculator works out. The inputs in words, flags, sources and working are added to it. */
export type Findings = Pick<Answer, 'outputs' | 'headline'> &
  Partial<Pick<Answer, 'sections' | 'comparison' | 'runway'>> & {
    /** The table that the first figure comes from, where that is not the calculator's first. */
    restsOn?: TableKind;
  };

/** The airport that a form was filled from. Its runway ends are compared in the same conditions. */
export interface Airfield {
  airport: Airport;
  runway?: Runway;
  variationDeg: number;
  climbs?: RememberedClimbs;
}

interface Description {
  kind: string;
  title: string;
  /** One line on what it does, for the list and the paywall. */
  summary: string;
  form: InputGroup[];
}

export interface AircraftCalculator<Inputs = never> extends Description {
  group: FlightStage;
  /** The tables that its inputs are read against, which give the charted range of each. */
  tables: TableKind[];
  /** Selectors that it sets itself. The rest are inputs of the same name. */
  selectors?: Selectors;
  /** What a new form starts with, where that depends on the aircraft. */
  suggest?: (airframe: Worksheet['airframe']) => InputValues;
  solve: (inputs: Inputs, sheet: Worksheet) => Result<Findings>;
  /** The same case on each runway end of the airport. It does not depend on `solve` succeeding. */
  ends?: (inputs: Inputs, sheet: Worksheet, airfield: Airfield) => RunwayBar[] | undefined;
}

export interface Tool<Inputs = never> extends Description {
  group: 'tools' | 'converter';
  /** What its figures rest on. */
  source: string;
  solve: (inputs: Inputs, notes: Notes) => Result<Findings>;
}

export type Calculator = AircraftCalculator | Tool;

export const usesAircraft = (calculator: Calculator): calculator is AircraftCalculator =>
  'tables' in calculator;

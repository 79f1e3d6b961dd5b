import { fromWindVector, isaTempC } from '@turboprop/aero';
import {
  fail,
  ok,
  outsideChart,
  type CruiseChoice,
  type Flag,
  type Result,
  type TableSource,
} from '@turboprop/domain';
import { airAt, type AirField } from './air-field.ts';
import type { Airspace } from './airspace.ts';
import { describeExclusion, isExclusion } from './exclusion.ts';
import { describeChoice, fly, scalesOf, type Flight } from './flight.ts';
import { createFlyer, type PhaseName, type Progress } from './flyer.ts';
import { budgetFuel, type Reserve } from './fuel-budget.ts';
import { navLog, type NavLogLeg } from './nav-log.ts';
import type { ProfilePoint } from './profile-point.ts';
import { courseAt, positionAt } from './route.ts';
import { tripFlags, tripSources } from './trip-flags.ts';
import { highestElevationFt, type Trip } from './trip.ts';

/** A choice as it is flown. Plain data, so that a report can freeze it. */
export interface FlightProfile {
  flight: Flight;
  distanceNm: number;
  highestElevationFt: number;
  /** From takeoff to landing: at most 1,000 ft or 75 nm apart, and one at every waypoint. */
  points: ProfilePoint[];
  topOfClimb: ProfilePoint;
  topOfDescent: ProfilePoint;
  legs: NavLogLeg[];
  reserve: Reserve;
  winds: Pick<AirField, 'source' | 'coverage' | 'windsTopFt'>;
  airspace: Airspace;
  sources: TableSource[];
  flags: Flag[];
}

type Step = Progress & { phase: PhaseName; retraced?: boolean };

/** Turns the descent, which was flown back from the destination, the right way round. */
function inFlightOrder(traced: readonly Step[], arrival: Progress): Step[] {
  const ahead = traced.filter((step) => !step.retraced);
  const back = traced.filter((step) => step.retraced);
  const start = ahead[ahead.length - 1]!;
  const whole = back[back.length - 1]!;
  const descent = back.map((upper, index) => {
    const lower = back[index - 1] ?? arrival;
    return {
      ...upper,
      nm: lower.nm,
      altitudeFt: lower.altitudeFt,
      timeMin: start.timeMin + whole.timeMin - lower.timeMin,
      fuelLb: start.fuelLb + whole.fuelLb - lower.fuelLb,
    };
  });
  return [...ahead, ...descent.reverse()];
}

function toPoint(trip: Trip, { nm, altitudeFt, phase, ...step }: Step): ProfilePoint {
  const { route } = trip.survey;
  const scale = scalesOf(trip);
  const cell = trip.air.cells[step.cell]!;
  const fuelLb = step.fuelLb * scale.fuel;
  const fuelRemainingLb = trip.fuelLb - trip.taxiFuelLb - fuelLb;
  const { isaDevC, ...wind } = airAt(trip.air, cell, altitudeFt);
  return {
    nm,
    ...positionAt(route, nm),
    altitudeFt,
    phase,
    timeMin: step.timeMin * scale.time,
    fuelLb,
    fuelRemainingLb,
    weightLb: trip.zeroFuelWeightLb + Math.max(0, fuelRemainingLb),
    courseDeg: courseAt(route, nm),
    ...fromWindVector(wind),
    oatC: isaTempC(altitudeFt) + isaDevC,
    isaDevC,
    covered: cell.covered,
  };
}

/** Flies a level or a step climb in full. One that breaks the reserve carries a red flag. */
export function flyProfile(trip: Trip, choice: CruiseChoice): Result<FlightProfile> {
  const budget = budgetFuel(trip);
  if (!budget.success) return budget;
  const traced: Step[] = [];
  const flyer = createFlyer(trip, (end, phase, retraced) =>
    traced.push({ ...end, phase, retraced }),
  );
  const flight = fly(trip, budget.data, choice, flyer);
  if (isExclusion(flight)) {
    return flight.kind === 'uncharted'
      ? outsideChart(flight.detail)
      : fail({
          kind: 'noSolution',
          message: `${describeChoice(choice, trip.survey)}: ${describeExclusion(flight, trip)}`,
        });
  }

  const takeoff: Step = { ...flyer.atDeparture(), phase: 'climb' };
  const steps = inFlightOrder([takeoff, ...traced], flyer.atArrival()).filter(
    (step, index, all) => {
      const before = all[index - 1];
      return !before || step.nm > before.nm || step.altitudeFt !== before.altitudeFt;
    },
  );
  const points = steps.map((step) => toPoint(trip, step));
  const flags = tripFlags(trip, budget.data, flyer);
  if (flight.marginLb < 0) {
    const message = describeExclusion({ kind: 'fuel', shortLb: -flight.marginLb }, trip);
    flags.unshift({ level: 'danger', code: 'reserve', message });
  }
  return ok({
    flight,
    distanceNm: trip.survey.route.distanceNm,
    highestElevationFt: highestElevationFt(trip),
    points,
    topOfClimb: points.find((point) => point.altitudeFt === choice.altitudeFt)!,
    topOfDescent: points[steps.findIndex((step) => step.retraced) - 1]!,
    legs: navLog(trip.survey.route, points),
    reserve: budget.data.reserve,
    winds: {
      source: trip.air.source,
      coverage: trip.air.coverage,
      windsTopFt: trip.air.windsTopFt,
    },
    airspace: trip.survey.airspace,
    sources: tripSources(trip),
    flags,
  });
}

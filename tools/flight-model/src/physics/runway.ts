import { ALL_ENGINE_FACTOR } from '@turboprop/calculators';
import type { Flaps } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { dynamicPressurePsf, FPS_PER_KT, GRAVITY_FPS2, trueKt, warmer, type Air } from './air.ts';
import { ANTI_ICE } from './anti-ice.ts';
import { dragCoefficient, excessThrust, thrustLb } from './forces.ts';
import { integrate } from './numeric.ts';
import { takeoffSpeeds, vrefKt, type LandingFlaps, type TakeoffFlaps } from './speeds.ts';

export const WIND_CREDIT = { headwind: 0.5, tailwind: 1.5 };
/** The least that each knot of tailwind adds, after the charts of a smaller aircraft of the family. */
const LEAST_PER_TAILWIND_KT = { accelerateStop: 0.03, other: 0.026 };
const SCREEN_FT = { oneEngine: 35, allEngines: 50 };

/** One use of a dry, paved runway. Uphill is positive, and the wind is as reported. */
export interface Run<Setting> {
  air: Air;
  weightLb: number;
  flaps: Setting;
  headwindKt?: number;
  slopePct?: number;
}

/** The pieces that takeoffs and landings are made of. Speeds are true airspeeds; lengths are ft. */
class Segments {
  private readonly windKt: number;
  private readonly slope: number;

  constructor(
    private readonly aircraft: Aircraft,
    private readonly run: Run<Flaps>,
  ) {
    const { headwindKt = 0, slopePct = 0 } = run;
    this.windKt = headwindKt * (headwindKt > 0 ? WIND_CREDIT.headwind : WIND_CREDIT.tailwind);
    this.slope = slopePct / 100;
  }

  /** The ground covered in a time at a steady airspeed. */
  coast(tasKt: number, seconds: number): number {
    return (tasKt - this.windKt) * FPS_PER_KT * seconds;
  }

  /** `friction` is the retarding force over the weight on the wheels, at a ground speed. */
  roll(
    fromKt: number,
    toKt: number,
    engines: 0 | 1 | 2,
    friction = (_groundKt: number) => this.aircraft.rollingFriction,
  ) {
    if (fromKt === toKt) return 0;
    const { aircraft } = this;
    const { air, weightLb, flaps } = this.run;
    const drag = dragCoefficient(
      aircraft,
      { engines: engines === 1 ? 1 : 2, flaps, gear: 1 },
      aircraft.rollLift,
    );
    return integrate(fromKt, toKt, (tasKt) => {
      const force = dynamicPressurePsf(air, tasKt) * aircraft.wingAreaSqFt;
      const thrust = engines && engines * thrustLb(aircraft, 'takeoff', air, Math.max(0, tasKt));
      const net =
        thrust * aircraft.rollThrustShare -
        force * drag -
        friction(tasKt - this.windKt) * (weightLb - force * aircraft.rollLift) -
        weightLb * this.slope;
      if (engines && net <= 0) return Infinity;
      const secondsPerKt = (FPS_PER_KT * weightLb) / (GRAVITY_FPS2 * net);
      return this.coast(tasKt, secondsPerKt);
    });
  }

  accelerate(toKt: number): number {
    return this.roll(this.windKt, toKt, 2);
  }

  brake(fromKt: number, friction: (groundKt: number) => number): number {
    return this.roll(fromKt, this.windKt, 0, friction);
  }

  /**
   * Excess thrust buys both the speed and the height. The screen stands on rising ground, but
   * nothing says that the ground goes on falling past a downhill runway, so that earns no credit.
   */
  climbOut(engines: 1 | 2, fromKt: number, toKt: number, screenFt: number): number {
    const { air, weightLb, flaps } = this.run;
    const { airborneGearShare: gear, groundEffect } = this.aircraft;
    const configuration = { engines, flaps, gear, groundEffect };
    const meanKt = (fromKt + toKt) / 2;
    const overGround = 1 - this.windKt / meanKt;
    const gradient =
      excessThrust(this.aircraft, configuration, 'takeoff', air, meanKt, weightLb) -
      Math.max(0, this.slope) * overGround;
    const speedHeightFt = ((toKt ** 2 - fromKt ** 2) * FPS_PER_KT ** 2) / (2 * GRAVITY_FPS2);
    return gradient > 0 ? ((screenFt + speedHeightFt) * overGround) / gradient : Infinity;
  }
}

type TakeoffRun = Run<TakeoffFlaps>;

function startOf(aircraft: Aircraft, run: TakeoffRun) {
  const path = new Segments(aircraft, run);
  const { v1Kt, vrKt, v2Kt } = takeoffSpeeds(aircraft, run.flaps, run.weightLb);
  const [v1, vr, v2] = [trueKt(run.air, v1Kt), trueKt(run.air, vrKt), trueKt(run.air, v2Kt)];
  return { path, v1, vr, v2, toV1Ft: path.accelerate(v1) };
}

function groundRoll(aircraft: Aircraft, run: TakeoffRun): number {
  const { path, v1, vr, toV1Ft } = startOf(aircraft, run);
  const rotationS = run.flaps === 'up' ? aircraft.rotationUpS : aircraft.rotationApproachS;
  return toV1Ft + path.roll(v1, vr, 2) + path.coast(vr, rotationS);
}

function allEngine(aircraft: Aircraft, run: TakeoffRun): number {
  const { path, vr, v2 } = startOf(aircraft, run);
  const airFt = path.coast(vr, aircraft.pullUpS) + path.climbOut(2, vr, v2, SCREEN_FT.allEngines);
  return groundRoll(aircraft, run) + airFt;
}

function accelerateStop(aircraft: Aircraft, run: TakeoffRun): number {
  const { path, v1, toV1Ft } = startOf(aircraft, run);
  return (
    toV1Ft + path.coast(v1, aircraft.abortDelayS) + path.brake(v1, () => aircraft.abortFriction)
  );
}

/** Infinite where one engine cannot reach the screen. */
function accelerateGo(aircraft: Aircraft, run: TakeoffRun): number {
  const { path, v1, vr, v2, toV1Ft } = startOf(aircraft, run);
  const delayS = aircraft.failureDelayS + (run.flaps === 'up' ? aircraft.flapsUpDelayS : 0);
  return (
    toV1Ft +
    path.roll(v1, vr, 1) +
    path.coast(vr, delayS) +
    path.climbOut(1, vr, v2, SCREEN_FT.oneEngine)
  );
}

/** A distance with the allowances for anti-ice and a tailwind. */
const allowing =
  (distanceFt: typeof groundRoll, antiIceC: number, perTailwindKt: number) =>
  (aircraft: Aircraft, day: TakeoffRun, antiIce = false): number => {
    const run = antiIce ? { ...day, air: warmer(day.air, antiIceC) } : day;
    const { headwindKt = 0 } = run;
    const flownFt = distanceFt(aircraft, run);
    if (headwindKt >= 0) return flownFt;
    const calmFt = distanceFt(aircraft, { ...run, headwindKt: 0 });
    return Math.max(flownFt, calmFt * (1 - perTailwindKt * headwindKt));
  };

const { warmerC } = ANTI_ICE;
const { other } = LEAST_PER_TAILWIND_KT;
const PARTS = {
  groundRollFt: allowing(groundRoll, warmerC.takeoff, other),
  allEngineFt: allowing(allEngine, warmerC.takeoff, other),
  accelerateStopFt: allowing(accelerateStop, warmerC.takeoff, LEAST_PER_TAILWIND_KT.accelerateStop),
  accelerateGoFt: allowing(accelerateGo, warmerC.accelerateGo, other),
};

/** Each takeoff distance, by the name of its column. */
export const TAKEOFF = {
  ...PARTS,
  fieldLengthFt: (aircraft: Aircraft, run: TakeoffRun, antiIce = false): number =>
    Math.max(
      PARTS.accelerateStopFt(aircraft, run, antiIce),
      PARTS.accelerateGoFt(aircraft, run, antiIce),
      ALL_ENGINE_FACTOR * PARTS.allEngineFt(aircraft, run, antiIce),
    ),
};
export type TakeoffDistance = keyof typeof TAKEOFF;

/**
 * From 50 ft. The air distance is a share of the level roll, as on the maker's charts, and the
 * brakes fade with ground speed. Slope acts on the roll alone.
 */
function flownLanding(aircraft: Aircraft, run: Run<LandingFlaps>, reverse: boolean) {
  const name = run.flaps === 'up' ? 'Up' : 'Down';
  const vref = trueKt(run.air, vrefKt(aircraft, run.flaps, run.weightLb));
  const rollFt = (slopePct = 0, reverseFriction = 0) =>
    new Segments(aircraft, { ...run, slopePct }).brake(
      aircraft[`touchdown${name}Share`] * vref,
      (groundKt) =>
        aircraft.landingFriction / (1 + (aircraft.brakeFade * groundKt) / 100) + reverseFriction,
    );
  const airFt = aircraft[`air${name}Share`] * rollFt() * (reverse ? aircraft.reverseAirShare : 1);
  const groundRollFt = rollFt(run.slopePct, reverse ? aircraft.reverseLb / run.weightLb : 0);
  return { distanceFt: airFt + groundRollFt, groundRollFt };
}

export function landing(aircraft: Aircraft, run: Run<LandingFlaps>, reverse = false) {
  const flown = flownLanding(aircraft, run, reverse);
  const { headwindKt = 0 } = run;
  if (headwindKt >= 0) return flown;
  const calm = flownLanding(aircraft, { ...run, headwindKt: 0 }, reverse);
  const addedFt = Math.max(0, calm.distanceFt * (1 - other * headwindKt) - flown.distanceFt);
  return { distanceFt: flown.distanceFt + addedFt, groundRollFt: flown.groundRollFt + addedFt };
}

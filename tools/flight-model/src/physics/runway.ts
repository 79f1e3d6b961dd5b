import { RAD_PER_DEG } from '@turboprop/aero';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { dynamicPressurePsf, FPS_PER_KT, GRAVITY_FPS2, trueKt, warmer, type Air } from './air.ts';
import { penaltyC } from './anti-ice.ts';
import { dragCoefficient, excessThrust, thrustLb, type Configuration } from './forces.ts';
import { integrate } from './numeric.ts';
import { takeoffSpeeds, vrefKt, type LandingFlaps, type TakeoffFlaps } from './speeds.ts';

export const WIND_CREDIT = { headwind: 0.5, tailwind: 1.5 };
const ALL_ENGINE_FACTOR = 1.15;
const TAKEOFF_SCREEN_FT = 35;
const LANDING_SCREEN_FT = 50;

/** One use of a dry, paved runway. Uphill is positive, and the wind is as reported. */
export interface Run<Flaps> {
  air: Air;
  weightLb: number;
  flaps: Flaps;
  headwindKt?: number;
  slopePct?: number;
}

/** The pieces that takeoffs and landings are made of. Speeds are true airspeeds; lengths are ft. */
function segments(aircraft: Aircraft, run: Run<Configuration['flaps']>) {
  const { air, weightLb, flaps, headwindKt = 0, slopePct = 0 } = run;
  const windKt = headwindKt * (headwindKt > 0 ? WIND_CREDIT.headwind : WIND_CREDIT.tailwind);
  const slope = slopePct / 100;
  const groundFps = (tasKt: number) => (tasKt - windKt) * FPS_PER_KT;

  function roll(fromKt: number, toKt: number, engines: 0 | 1 | 2, friction: number): number {
    const wheels = { engines: engines === 1 ? 1 : 2, flaps, gear: 1 } as const;
    const drag = dragCoefficient(aircraft, wheels, aircraft.rollLift);
    const perKnot = (tasKt: number) => {
      const force = dynamicPressurePsf(air, tasKt) * aircraft.wingAreaSqFt;
      const thrust = engines && engines * thrustLb(aircraft, 'takeoff', air, Math.max(0, tasKt));
      const net =
        thrust * aircraft.rollThrustShare -
        force * drag -
        friction * (weightLb - force * aircraft.rollLift) -
        weightLb * slope;
      if (engines && net <= 0) return Infinity;
      return (groundFps(tasKt) * FPS_PER_KT * weightLb) / (GRAVITY_FPS2 * net);
    };
    return fromKt === toKt ? 0 : integrate(perKnot, fromKt, toKt);
  }

  return {
    groundFps,
    accelerate: (toKt: number) => roll(windKt, toKt, 2, aircraft.rollingFriction),
    continueOnOne: (fromKt: number, toKt: number) =>
      roll(fromKt, toKt, 1, aircraft.rollingFriction),
    brake: (fromKt: number, friction: number) => roll(fromKt, windKt, 0, friction),
    /** Excess thrust buys both the speed and the height above the runway's own plane. */
    climbOut(engines: 1 | 2, fromKt: number, toKt: number, screenFt: number): number {
      const meanKt = (fromKt + toKt) / 2;
      const overGround = 1 - windKt / meanKt;
      const { airborneGearShare: gear, groundEffect } = aircraft;
      const configuration = { engines, flaps, gear, groundEffect };
      const gradient =
        excessThrust(aircraft, configuration, 'takeoff', air, meanKt, weightLb) -
        slope * overGround;
      const speedHeightFt = ((toKt ** 2 - fromKt ** 2) * FPS_PER_KT ** 2) / (2 * GRAVITY_FPS2);
      return gradient > 0 ? ((screenFt + speedHeightFt) * overGround) / gradient : Infinity;
    },
  };
}

function takeoffRun(aircraft: Aircraft, run: Run<TakeoffFlaps>) {
  const { v1Kt, vrKt, v2Kt } = takeoffSpeeds(aircraft, run.flaps, run.weightLb);
  return {
    ...segments(aircraft, run),
    v1: trueKt(run.air, v1Kt),
    vr: trueKt(run.air, vrKt),
    v2: trueKt(run.air, v2Kt),
  };
}

export function allEngineTakeoff(
  aircraft: Aircraft,
  run: Run<TakeoffFlaps>,
  screenFt = TAKEOFF_SCREEN_FT,
) {
  const { accelerate, climbOut, groundFps, vr, v2 } = takeoffRun(aircraft, run);
  const rotationS = run.flaps === 'up' ? aircraft.rotationUpS : aircraft.rotationApproachS;
  const groundRollFt = accelerate(vr) + rotationS * groundFps(vr);
  const airFt = aircraft.pullUpS * groundFps(vr) + climbOut(2, vr, v2, screenFt);
  return { groundRollFt, distanceFt: groundRollFt + airFt };
}

export function accelerateStopFt(aircraft: Aircraft, run: Run<TakeoffFlaps>): number {
  const { accelerate, brake, groundFps, v1 } = takeoffRun(aircraft, run);
  return accelerate(v1) + aircraft.abortDelayS * groundFps(v1) + brake(v1, aircraft.abortFriction);
}

/** Infinite where one engine cannot reach the screen. */
export function accelerateGoFt(aircraft: Aircraft, run: Run<TakeoffFlaps>): number {
  const { v1, vr, v2, ...parts } = takeoffRun(aircraft, run);
  return (
    parts.accelerate(v1) +
    parts.continueOnOne(v1, vr) +
    aircraft.failureDelayS * parts.groundFps(vr) +
    parts.climbOut(1, vr, v2, TAKEOFF_SCREEN_FT)
  );
}

export function fieldLengthFt(aircraft: Aircraft, run: Run<TakeoffFlaps>, antiIce = false): number {
  const takeoff = { ...run, air: warmer(run.air, penaltyC('takeoff', antiIce)) };
  return Math.max(
    accelerateStopFt(aircraft, takeoff),
    accelerateGoFt(aircraft, { ...run, air: warmer(run.air, penaltyC('accelerateGo', antiIce)) }),
    ALL_ENGINE_FACTOR * allEngineTakeoff(aircraft, takeoff).distanceFt,
  );
}

/** From 50 ft, with brakes and no reverse. Slope acts on the roll alone. */
export function landing(aircraft: Aircraft, run: Run<LandingFlaps>) {
  const { brake, groundFps } = segments(aircraft, run);
  const vref = trueKt(run.air, vrefKt(aircraft, run.flaps, run.weightLb));
  const glideFt = LANDING_SCREEN_FT / Math.tan(aircraft.glidePathDeg * RAD_PER_DEG);
  const airFt = (glideFt / (vref * FPS_PER_KT) + aircraft.flareS) * groundFps(vref);
  const share = run.flaps === 'up' ? aircraft.touchdownUpShare : aircraft.touchdownDownShare;
  const groundRollFt = brake(share * vref, aircraft.landingFriction);
  return { distanceFt: airFt + groundRollFt, groundRollFt };
}

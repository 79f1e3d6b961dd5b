import { RAD_PER_DEG } from '@turboprop/aero';
import type { Flaps } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { dynamicPressurePsf, FPS_PER_KT, GRAVITY_FPS2, trueKt, warmer, type Air } from './air.ts';
import { ANTI_ICE } from './anti-ice.ts';
import { dragCoefficient, excessThrust, thrustLb } from './forces.ts';
import { integrate } from './numeric.ts';
import { takeoffSpeeds, vrefKt, type LandingFlaps, type TakeoffFlaps } from './speeds.ts';

export const WIND_CREDIT = { headwind: 0.5, tailwind: 1.5 };
const ALL_ENGINE_FACTOR = 1.15;
const TAKEOFF_SCREEN_FT = 35;
const LANDING_SCREEN_FT = 50;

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

  roll(fromKt: number, toKt: number, engines: 0 | 1 | 2, friction = this.aircraft.rollingFriction) {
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
        friction * (weightLb - force * aircraft.rollLift) -
        weightLb * this.slope;
      if (engines && net <= 0) return Infinity;
      const secondsPerKt = (FPS_PER_KT * weightLb) / (GRAVITY_FPS2 * net);
      return this.coast(tasKt, secondsPerKt);
    });
  }

  accelerate(toKt: number): number {
    return this.roll(this.windKt, toKt, 2);
  }

  brake(fromKt: number, friction: number): number {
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

/** Accelerate-go is infinite where one engine cannot reach the screen. */
export function takeoff(aircraft: Aircraft, run: Run<TakeoffFlaps>, screenFt = TAKEOFF_SCREEN_FT) {
  const path = new Segments(aircraft, run);
  const { v1Kt, vrKt, v2Kt } = takeoffSpeeds(aircraft, run.flaps, run.weightLb);
  const [v1, vr, v2] = [trueKt(run.air, v1Kt), trueKt(run.air, vrKt), trueKt(run.air, v2Kt)];
  const rotationS = run.flaps === 'up' ? aircraft.rotationUpS : aircraft.rotationApproachS;
  const toV1Ft = path.accelerate(v1);
  const groundRollFt = toV1Ft + path.roll(v1, vr, 2) + path.coast(vr, rotationS);
  return {
    groundRollFt,
    allEngineFt:
      groundRollFt + path.coast(vr, aircraft.pullUpS) + path.climbOut(2, vr, v2, screenFt),
    accelerateStopFt:
      toV1Ft + path.coast(v1, aircraft.abortDelayS) + path.brake(v1, aircraft.abortFriction),
    accelerateGoFt:
      toV1Ft +
      path.roll(v1, vr, 1) +
      path.coast(vr, aircraft.failureDelayS) +
      path.climbOut(1, vr, v2, screenFt),
  };
}

export function fieldLengthFt(aircraft: Aircraft, run: Run<TakeoffFlaps>, antiIce = false): number {
  const { takeoff: takeoffC, accelerateGo: goC } = ANTI_ICE.warmerC;
  const both = takeoff(aircraft, antiIce ? { ...run, air: warmer(run.air, takeoffC) } : run);
  const one = antiIce ? takeoff(aircraft, { ...run, air: warmer(run.air, goC) }) : both;
  return Math.max(both.accelerateStopFt, one.accelerateGoFt, ALL_ENGINE_FACTOR * both.allEngineFt);
}

/** From 50 ft, with brakes and no reverse. Slope acts on the roll alone. */
export function landing(aircraft: Aircraft, run: Run<LandingFlaps>) {
  const path = new Segments(aircraft, run);
  const vref = trueKt(run.air, vrefKt(aircraft, run.flaps, run.weightLb));
  const glideFt = LANDING_SCREEN_FT / Math.tan(aircraft.glidePathDeg * RAD_PER_DEG);
  const airFt = path.coast(vref, glideFt / (vref * FPS_PER_KT) + aircraft.flareS);
  const share = run.flaps === 'up' ? aircraft.touchdownUpShare : aircraft.touchdownDownShare;
  const groundRollFt = path.brake(share * vref, aircraft.landingFriction);
  return { distanceFt: airFt + groundRollFt, groundRollFt };
}

import type { B } from './b.ts';
import { assumed, fitted, published } from './parameter.ts';

/** Variant A. Every parameter that is left out is assumed to be B's; b.ts gives the meanings. */
export const A = {
  spanFt: published(57.92),
  wingAreaSqFt: published(310),
  propellerDiameterIn: published(105),
  takeoffRpm: published(1700),
  climbRpm: assumed(1600),
  cruiseRpm: published(1500),
  singleEngineRpm: assumed(1700),

  engineSize: fitted(1.146, [1.1, 1.5]),
  thinLimitPressure: fitted(1.152, [1, 1.2]),
  idleFlowLbPerHr: fitted(185.2, [130, 230]),
  flowPerShp: fitted(0.3408, [0.22, 0.38]),
  climbBoost: fitted(1.058, [0.95, 1.1]),
  takeoffBoost: fitted(1.032, [1, 1.15]),

  propellerEfficiency: fitted(0.9082, [0.8, 0.98]),
  discShare: fitted(0.8873, [0.5, 1]),
  cleanDrag: fitted(0.02491, [0.022, 0.034]),
  spanEfficiency: fitted(0.7456, [0.7, 0.9]),
  gearDrag: assumed(0.02),
  featheredDrag: fitted(0.001815, [0, 0.005]),
  yawDrag: fitted(0.5839, [0, 1]),
  maxLiftUp: fitted(1.551, [1.2, 1.9]),
  maxLiftApproach: assumed(1.82),
  maxLiftDown: fitted(2.178, [1.8, 2.5]),

  v1UpKt: published(105),
  vrUpKt: published(110),
  v2UpKt: assumed(117), // recalled without a source, as are both VREF figures, and on the safe side
  v1ApproachKt: published(99),
  vrApproachKt: published(104),
  v2ApproachKt: published(109),
  vrefUpKt: assumed(125), // 1.3 times the stall speed
  vrefDownKt: assumed(109),
  leastVrefKt: assumed(100),
  rotationExponent: assumed(0.35),
  v2UpExponent: assumed(0.2), // as with approach flap; B's steeper one makes flaps up the shorter takeoff
  balkedLandingKt: assumed(109),
  bestClimbKt: assumed(140),

  rangeLift: fitted(0.7121, [0.5, 1]),
  holdingTorqueFtLb: assumed(1050),
  descentWeightLb: assumed(12_500),

  rollThrustShare: fitted(0.9775, [0.85, 1]),
  rotationUpS: assumed(0.5),
  rotationApproachS: assumed(0.5),
  pullUpS: assumed(0.5),
  failureDelayS: assumed(1.5),
  flapsUpDelayS: fitted(2.25, [0, 5]),
  airborneGearShare: fitted(0.1458, [0, 0.6]),
  abortDelayS: assumed(1),
  abortFriction: assumed(0.4),
  airUpShare: assumed(0.65), // as with flaps down; B's share goes with its much higher flaps-up VREF
  landingFriction: fitted(0.3525, [0.2, 0.5]),
} satisfies Partial<typeof B>;

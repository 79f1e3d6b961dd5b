import { assumed, fitted, published } from './parameter.ts';

/** Variant B, and the meaning of every parameter. Power and fuel flow are per engine. */
export const B = {
  spanFt: published(54.5),
  wingAreaSqFt: published(303),
  propellerDiameterIn: published(98.5),
  takeoffRpm: published(2000),
  climbRpm: published(1900),
  cruiseRpm: published(1700),
  singleEngineRpm: published(1900), // in one-engine cruise

  // Thermal limits of power at maximum cruise: shp × δ^pressure × θ^−temperature, at the inlet.
  engineSize: assumed(1), // scales both limits and the fuel curve
  ramRecovery: fitted(0.7541, [0.5, 1]), // share of the ram pressure that reaches the compressor
  hotLimitShp: fitted(976.6, [700, 1300]), // the limit that governs in warm air
  hotLimitPressure: fitted(0.7233, [0.5, 1.1]),
  hotLimitTemperature: fitted(1.738, [1, 3.5]),
  hotLimitBow: fitted(-0.02944, [-0.3, 0.3]), // growth of the pressure exponent with ln δ
  thinLimitShp: fitted(1283, [1000, 1700]), // the limit that governs in thin, cold air
  thinLimitPressure: fitted(1.061, [0.9, 1.3]),
  thinLimitTemperature: fitted(1.025, [0.5, 2]),
  normalRating: fitted(0.9594, [0.92, 1]), // each rating's thermal power over that of maximum cruise
  normalHotRating: fitted(0.9801, [0.92, 1]),
  climbRating: fitted(1.002, [0.92, 1.1]),
  singleEngineRating: fitted(0.9418, [0.9, 1.1]),
  takeoffRating: fitted(0.9662, [0.95, 1.15]), // also maximum continuous

  // Fuel flow against shaft power, both corrected to sea level at the inlet.
  idleFlowLbPerHr: fitted(218.1, [120, 280]),
  flowPerShp: fitted(0.2754, [0.2, 0.5]),
  flowCurvature: fitted(0.07344, [0, 0.15]), // lb/h per shp for each 1,000 shp
  flowTemperature: fitted(0.5065, [0.4, 0.8]), // exponent of θ
  flowPressure: fitted(1.013, [0.8, 1.2]), // exponent of δ in the idle flow
  flowRpm: fitted(0.2924, [0, 0.5]), // exponent of rpm over cruise rpm

  propellerEfficiency: fitted(0.7946, [0.78, 0.98]), // over an ideal disc, with exhaust thrust folded in
  discShare: fitted(0.9687, [0.4, 1]), // of the disc's area that works, after hub, tip and swirl losses
  cleanDrag: fitted(0.02446, [0.02, 0.035]), // drag coefficients, on the wing's area
  spanEfficiency: fitted(0.7731, [0.6, 0.9]),
  gearDrag: fitted(0.01743, [0.01, 0.025]),
  approachFlapDrag: fitted(0.02077, [0.005, 0.025]),
  fullFlapDrag: fitted(0.05973, [0.03, 0.07]),
  featheredDrag: fitted(0.001026, [0, 0.005]),
  yawDrag: fitted(0.1801, [0, 0.8]), // rudder and sideslip, per thrust coefficient squared
  positionErrorKt: fitted(0.9912, [-2, 4]), // calibrated less indicated airspeed in cruise
  maxLiftUp: fitted(1.171, [1, 1.5]), // lift coefficients at the stall
  maxLiftApproach: fitted(1.429, [1.2, 1.8]),
  maxLiftDown: fitted(1.904, [1.6, 2.3]),

  // Speeds at the maximum weight, and the exponents of weight that they follow.
  v1UpKt: published(95),
  vrUpKt: published(95),
  v2UpKt: published(121),
  v1ApproachKt: published(94),
  vrApproachKt: published(94),
  v2ApproachKt: published(106),
  vrefUpKt: published(132),
  vrefDownKt: published(103),
  rotationExponent: published(0), // V1 and VR
  v2UpExponent: fitted(0.3112, [0.1, 0.5]),
  v2ApproachExponent: fitted(0.1933, [0.1, 0.5]),
  vrefUpExponent: fitted(0.3668, [0.1, 0.5]),
  vrefDownExponent: fitted(0.3102, [0.1, 0.5]),
  balkedLandingKt: published(100),
  bestClimbKt: published(125),

  // The range speed blends one that falls with altitude and one that keeps a lift coefficient.
  rangeLowKt: fitted(199.3, [170, 220]),
  rangePressure: fitted(0.5301, [0.2, 0.8]), // exponent of δ
  rangeTemperature: fitted(-0.03075, [-0.2, 0.8]), // exponent of the temperature over the standard one
  rangeLift: fitted(0.6517, [0.5, 1]),
  holdingTorqueFtLb: published(800),
  descentKt: fitted(234.9, [225, 255]),
  descentMach: fitted(0.4852, [0.45, 0.52]),
  descentWeightLb: assumed(11_000),

  rollThrustShare: fitted(0.801, [0.7, 1]), // of the propeller's thrust, on the runway
  rollingFriction: assumed(0.02),
  rollLift: assumed(0.3), // lift coefficient on three wheels
  rotationUpS: fitted(2.926, [0, 4]), // from VR to lift-off
  rotationApproachS: fitted(1.633, [0, 3]),
  pullUpS: fitted(0.05008, [0, 4]), // added to the climb to the screen on two engines
  failureDelayS: fitted(0.08265, [0, 4]), // added to the climb to the screen on one
  airborneGearShare: fitted(0.003694, [0, 0.5]), // mean gear drag up to the screen, less ground effect
  abortDelayS: fitted(2.853, [1, 4]), // at V1, before the brakes take hold
  abortFriction: fitted(0.3121, [0.25, 0.45]),
  glidePathDeg: assumed(3),
  flareS: fitted(1.293, [0, 3]),
  landingFriction: fitted(0.2351, [0.2, 0.4]),
  touchdownUpShare: fitted(0.8744, [0.85, 1]), // of VREF
  touchdownDownShare: assumed(0.95),
};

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
  ramRecovery: assumed(0.8), // share of the ram pressure that reaches the compressor
  hotLimitShp: fitted(1000), // the limit that governs in warm air
  hotLimitPressure: fitted(0.8),
  hotLimitTemperature: fitted(2.2),
  thinLimitShp: fitted(1350), // the limit that governs in thin, cold air
  thinLimitPressure: fitted(1.1),
  thinLimitTemperature: fitted(1.2),
  normalRating: fitted(0.96), // each rating's thermal power over that of maximum cruise
  climbRating: fitted(1),
  singleEngineRating: fitted(1.05),
  takeoffRating: fitted(1.05), // also maximum continuous

  // Fuel flow against shaft power, both corrected to sea level at the inlet.
  idleFlowLbPerHr: fitted(170),
  flowPerShp: fitted(0.4),
  flowCurvature: fitted(0.03), // lb/h per shp for each 1,000 shp
  flowTemperature: fitted(0.6), // exponent of θ
  flowPressure: fitted(1), // exponent of δ in the idle flow
  flowRpm: fitted(0), // exponent of rpm over cruise rpm

  propellerEfficiency: fitted(0.87), // over an ideal disc, with exhaust thrust folded in
  cleanDrag: fitted(0.027), // drag coefficients, on the wing's area
  spanEfficiency: fitted(0.75),
  gearDrag: fitted(0.02),
  approachFlapDrag: fitted(0.012),
  fullFlapDrag: fitted(0.05),
  featheredDrag: fitted(0.003),
  yawDrag: fitted(0.3), // rudder and sideslip, per thrust coefficient squared
  positionErrorKt: fitted(1), // calibrated less indicated airspeed in cruise
  maxLiftUp: fitted(1.17), // lift coefficients at the stall
  maxLiftApproach: fitted(1.43),
  maxLiftDown: fitted(1.9),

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
  v2UpExponent: fitted(0.35),
  v2ApproachExponent: fitted(0.21),
  vrefUpExponent: fitted(0.36),
  vrefDownExponent: fitted(0.31),
  balkedLandingKt: published(100),
  bestClimbKt: published(125),

  // The range speed blends one that falls with density and one that keeps a lift coefficient.
  rangeLowKt: fitted(195),
  rangeDensity: fitted(0.5), // exponent of σ
  rangeLift: fitted(0.7),
  holdingTorqueFtLb: published(800),
  descentKt: fitted(240),
  descentMach: fitted(0.5),
  descentWeightLb: assumed(11_000),

  rollThrustShare: fitted(0.78), // of the propeller's thrust, on the runway
  rollingFriction: assumed(0.02),
  rollLift: assumed(0.3), // lift coefficient on three wheels
  rotationUpS: fitted(2), // from VR to lift-off
  rotationApproachS: fitted(1.5),
  pullUpS: fitted(1), // added to the climb to the screen on two engines
  failureDelayS: fitted(2), // added to the climb to the screen on one
  airborneGearShare: fitted(0.2), // mean gear drag up to the screen, less ground effect
  abortDelayS: fitted(2), // at V1, before the brakes take hold
  abortFriction: fitted(0.35),
  glidePathDeg: assumed(3),
  flareS: fitted(1),
  landingFriction: fitted(0.3),
  touchdownUpShare: fitted(0.95), // of VREF
  touchdownDownShare: assumed(0.95),
};

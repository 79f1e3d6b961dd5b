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

  // Two thermal limits on power at maximum cruise. Each has its value at sea level, an exponent of
  // the inlet's pressure ratio δ, and its fall with the inlet's temperature ratio θ.
  engineSize: assumed(1), // scales both limits and the fuel curve
  ramRecovery: fitted(0.8079, [0.5, 1]), // share of the ram pressure that reaches the compressor
  hotLimitShp: fitted(1018, [700, 1300]), // the limit that governs in warm air
  hotLimitPressure: fitted(0.8073, [0.5, 1.1]),
  hotLimitTemperature: fitted(1.675, [1, 3.5]),
  hotLimitBend: fitted(0.5322, [-2, 4]), // how much faster it falls as θ rises
  thinLimitShp: fitted(1320, [1000, 1700]), // the limit that governs in thin, cold air
  thinLimitPressure: fitted(1.08, [0.9, 1.3]),
  thinLimitTemperature: fitted(0.9657, [0.5, 2]),
  normalHotShare: fitted(0.9699, [0.92, 1]), // of each limit, at normal cruise
  normalThinShare: fitted(0.9617, [0.92, 1]),
  highRpmHotShare: fitted(0.9418, [0.9, 1.05]), // of each limit, at the rpm of one-engine cruise
  highRpmThinShare: fitted(0.9521, [0.9, 1.05]),
  climbBoost: fitted(1.027, [0.95, 1.1]), // over one-engine cruise
  takeoffBoost: fitted(1.023, [1, 1.12]), // the same, for takeoff and maximum continuous power

  // Fuel flow against shaft power, both corrected to sea level at the inlet.
  idleFlowLbPerHr: fitted(215.3, [120, 280]),
  flowPerShp: fitted(0.2792, [0.2, 0.5]),
  flowCurvature: fitted(0.07252, [0, 0.15]), // lb/h per shp for each 1,000 shp
  flowTemperature: fitted(0.5054, [0.4, 0.8]), // exponent of θ
  flowPressure: fitted(1.028, [0.8, 1.2]), // exponent of δ in the idle flow
  flowRpm: fitted(0.32, [0, 0.5]), // exponent of rpm over cruise rpm

  propellerEfficiency: fitted(0.8384, [0.75, 0.95]), // over an ideal disc, with exhaust thrust folded in
  discShare: fitted(0.9306, [0.4, 1]), // of the disc's area that works, after hub, tip and swirl losses
  cleanDrag: fitted(0.02571, [0.02, 0.035]), // drag coefficients, on the wing's area
  spanEfficiency: fitted(0.7255, [0.6, 0.9]),
  gearDrag: fitted(0.03297, [0.01, 0.035]),
  approachFlapDrag: fitted(0.01532, [0.005, 0.025]),
  fullFlapDrag: fitted(0.05716, [0.03, 0.07]),
  featheredDrag: fitted(0.0001638, [0, 0.005]),
  yawDrag: fitted(0.6898, [0, 1]), // rudder and sideslip, per thrust coefficient squared
  positionErrorKt: fitted(1.04, [-2, 4]), // calibrated less indicated airspeed in cruise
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
  v2UpExponent: fitted(0.3521, [0.1, 0.5]),
  v2ApproachExponent: fitted(0.2034, [0.1, 0.5]),
  vrefUpExponent: fitted(0.3667, [0.1, 0.5]),
  vrefDownExponent: fitted(0.3107, [0.1, 0.5]),
  balkedLandingKt: published(100),
  bestClimbKt: published(125),

  // The range speed blends one that falls with altitude and one that keeps a lift coefficient.
  rangeLowKt: fitted(199.4, [170, 220]),
  rangePressure: fitted(0.5257, [0.2, 0.8]), // exponent of δ
  rangeLift: fitted(0.6559, [0.5, 1]),
  holdingTorqueFtLb: published(800),
  descentKt: fitted(233.3, [225, 255]),
  descentMach: fitted(0.4828, [0.45, 0.52]),
  descentWeightLb: assumed(11_000),

  rollThrustShare: fitted(0.7382, [0.7, 1]), // of the propeller's thrust, on the runway
  rollingFriction: assumed(0.02),
  rollLift: assumed(0.3), // lift coefficient on three wheels
  rotationUpS: fitted(2.011, [0, 4]), // from VR to lift-off
  rotationApproachS: fitted(0.8567, [0, 3]),
  pullUpS: fitted(0.2106, [0, 4]), // added to the climb to the screen on two engines
  failureDelayS: fitted(3.712, [0, 8]), // from VR to a steady climb on one engine
  airborneGearShare: fitted(0.04607, [0, 0.6]), // mean gear drag up to the screen
  groundEffect: fitted(0.1549, [0.1, 0.7]), // share of the induced drag that is saved up to the screen
  netMarginPct: fitted(1.054, [0.6, 1.8]), // the manual's net gradient is this much below the gross
  abortDelayS: fitted(2.602, [1, 4]), // at V1, before the brakes take hold
  abortFriction: fitted(0.3398, [0.25, 0.45]),
  glidePathDeg: assumed(3),
  flareS: fitted(1.304, [0, 3]),
  landingFriction: fitted(0.2286, [0.2, 0.4]),
  touchdownUpShare: fitted(0.8826, [0.85, 1]), // of VREF
  touchdownDownShare: assumed(0.95),
};

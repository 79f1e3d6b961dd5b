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
  ramRecovery: fitted(0.7739, [0.5, 1]), // share of the ram pressure that reaches the compressor
  hotLimitShp: fitted(1023, [700, 1300]), // the limit that governs in warm air
  hotLimitPressure: fitted(0.8083, [0.5, 1.1]),
  hotLimitTemperature: fitted(1.682, [1, 3.5]),
  hotLimitBend: fitted(0.5508, [-2, 4]), // how much faster it falls as θ rises
  thinLimitShp: fitted(1320, [1000, 1700]), // the limit that governs in thin, cold air
  thinLimitPressure: fitted(1.075, [0.9, 1.3]),
  thinLimitTemperature: fitted(0.9743, [0.5, 2]),
  normalHotShare: fitted(0.9699, [0.92, 1]), // of each limit, at normal cruise
  normalThinShare: fitted(0.9618, [0.92, 1]),
  highRpmHotShare: fitted(0.9397, [0.9, 1.05]), // of each limit, at the rpm of one-engine cruise
  highRpmThinShare: fitted(0.9485, [0.9, 1.05]),
  climbBoost: fitted(1.019, [0.95, 1.1]), // over one-engine cruise
  takeoffBoost: fitted(1.028, [1, 1.12]), // the same, for takeoff and maximum continuous power

  // Fuel flow against shaft power, both corrected to sea level at the inlet.
  idleFlowLbPerHr: fitted(211.5, [120, 280]),
  flowPerShp: fitted(0.2906, [0.2, 0.5]),
  flowCurvature: fitted(0.06659, [0, 0.15]), // lb/h per shp for each 1,000 shp
  flowTemperature: fitted(0.5054, [0.4, 0.8]), // exponent of θ
  flowPressure: fitted(1.039, [0.8, 1.2]), // exponent of δ in the idle flow
  flowRpm: fitted(0.3235, [0, 0.5]), // exponent of rpm over cruise rpm

  propellerEfficiency: fitted(0.8625, [0.75, 0.95]), // over an ideal disc, with exhaust thrust folded in
  discShare: fitted(0.8963, [0.4, 1]), // of the disc's area that works, after hub, tip and swirl losses
  cleanDrag: fitted(0.02637, [0.02, 0.035]), // drag coefficients, on the wing's area
  spanEfficiency: fitted(0.6933, [0.6, 0.9]),
  gearDrag: fitted(0.03216, [0.01, 0.035]),
  approachFlapDrag: fitted(0.00708, [0, 0.02]),
  approachFlapLiftDrag: fitted(0.008697, [0, 0.016]), // per lift coefficient squared
  fullFlapDrag: fitted(0.0629, [0.03, 0.07]),
  featheredDrag: fitted(0.0002847, [0, 0.005]),
  yawDrag: fitted(0.4457, [0, 1]), // rudder and sideslip, per thrust coefficient squared
  positionErrorKt: fitted(1.019, [-2, 4]), // calibrated less indicated airspeed in cruise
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
  leastVrefKt: assumed(0), // a floor with flaps down, beside that of the minimum control speed
  rotationExponent: published(0), // V1 and VR
  v2UpExponent: fitted(0.3564, [0.1, 0.5]),
  v2ApproachExponent: fitted(0.2065, [0.1, 0.5]),
  vrefUpExponent: fitted(0.3666, [0.1, 0.5]),
  vrefDownExponent: fitted(0.3249, [0.1, 0.5]),
  balkedLandingKt: published(100),
  bestClimbKt: published(125),

  // The range speed blends one that falls with altitude and one that keeps a lift coefficient.
  rangeLowKt: fitted(200.9, [170, 220]),
  rangePressure: fitted(0.5283, [0.2, 0.8]), // exponent of δ
  rangeLowWarmth: fitted(-0.325, [-1, 0.4]), // exponent of the day's temperature over the standard
  rangeLowWeight: fitted(0.07378, [0, 0.4]), // exponent of the weight over a middling one
  rangeLiftWarmth: fitted(1.053, [0, 1.6]),
  rangeLiftBend: fitted(6.177, [0, 8]), // how fast that exponent falls as the day warms
  rangeLift: fitted(0.6473, [0.5, 1]),
  holdingTorqueFtLb: published(800),
  descentKt: fitted(232.6, [225, 255]),
  descentMach: fitted(0.4817, [0.45, 0.52]),
  descentWeightLb: assumed(11_000),

  rollThrustShare: fitted(0.7181, [0.7, 1]), // of the propeller's thrust, on the runway
  rollingFriction: assumed(0.02),
  rollLift: assumed(0.3), // lift coefficient on three wheels
  rotationUpS: fitted(1.924, [0, 4]), // from VR to lift-off
  rotationApproachS: fitted(1.001, [0, 3]),
  pullUpS: fitted(0.1578, [0, 4]), // added to the climb to the screen on two engines
  failureDelayS: fitted(4.135, [0, 8]), // from VR to a steady climb on one engine
  flapsUpDelayS: assumed(0), // added to it with flaps up
  airborneGearShare: fitted(0.287, [0, 0.6]), // mean gear drag up to the screen
  groundEffect: fitted(0.2461, [0.1, 0.7]), // share of the induced drag that is saved up to the screen
  netShare: fitted(0.8471, [0.8, 1]), // of the gross gradient, before the net path's margin
  abortDelayS: fitted(2.567, [1, 4]), // at V1, before the brakes take hold
  abortFriction: fitted(0.3435, [0.25, 0.45]),
  airUpShare: fitted(0.331, [0.3, 0.7]), // the landing's air distance, over its roll
  airDownShare: fitted(0.6455, [0.5, 1]),
  landingFriction: fitted(0.2857, [0.2, 0.4]), // at a walking pace
  brakeFade: fitted(0.4317, [0, 0.6]), // friction is divided by one plus this for each 100 kt
  reverseLb: fitted(1554, [800, 2600]), // mean reverse thrust of both engines
  reverseAirShare: fitted(0.8476, [0.8, 1]), // of the air distance, with the propellers set for reverse
  touchdownUpShare: fitted(0.8846, [0.85, 1]), // of VREF
  touchdownDownShare: assumed(0.95),
};

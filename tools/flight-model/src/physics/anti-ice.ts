/** What B's manual allows for engine anti-ice. A is assumed to lose the same. */
export const ANTI_ICE = {
  /** These charts are entered with a warmer day. */
  warmerC: { takeoff: 10, accelerateGo: 6, climb: 20 },
  singleEngineCeilingLossFt: 1500,
  cruise: {
    normal: { lossKt: 30, torque: 0.8, flow: 0.9 },
    max: { lossKt: 30, torque: 0.8, flow: 0.9 },
    // The manual gives no torque for these two. It is assumed to fall by a tenth more than the flow.
    range: { lossKt: 10, torque: 0.9, flow: 1 },
    singleEngine: { lossKt: 20, torque: 0.83, flow: 0.93 },
  },
  /** Holding time is 15 % shorter. A descent is assumed to pay the same. */
  partPowerFlow: 1 / 0.85,
};

export const penaltyC = (chart: 'takeoff' | 'climb', antiIce: boolean): number =>
  antiIce ? ANTI_ICE.warmerC[chart] : 0;

import { expect, it } from 'vitest';
import { FLAG_CODES } from '../flag-codes.ts';
import { flagSchema } from '../index.ts';

const RELEASED = `aboveApproachClimbLimit aboveBalkedLandingLimit aboveClimbLimit aboveFuelCapacity
  aboveMaxLandingWeight aboveMaxTakeoffWeight aftCg belowIcingSpeed belowTerrain cabin
  cabinAboveField chartNote compartment:nose direction endsNeedDirection enoughFuel
  envelopeNotChecked forwardCg gradientNotMet headingEstimated headwindCapped heldAxis highCabin
  icing isaAssumed item:seat-1 landingLengthAssumed landingWeight learned lowestWeight missing
  mixedSources nearTerrain noRunwayLength obstacles oneEngineCeiling otherPlace overspeed
  partialWinds rampWeight reserve runwayClosed runwayExceeded rvsm sampleWeather seaLevelCabin
  shortCruise slopeUnknown slowClimb surfaceUnknown takeoffWeight tankCapacity temperatureLimited
  terrain thinMargin tooHigh tooHot trueAltitude typedWinds unknownZone unplaced:7
  unusualAltimeter variableWind wetRunway zeroFuelWeight zeroWind`.split(/\s+/);

const stored = (code: string) => ({ level: 'danger', code, message: 'Look at this.' });

it('reads every released code unchanged', () => {
  const flags = RELEASED.map(stored);
  expect(flags.map((flag) => flagSchema.parse(flag))).toEqual(flags);
});

it('keeps the level and words of a flag from a newer version', () => {
  expect(flagSchema.parse(stored('volcanicAsh'))).toEqual(stored('other'));
});

it('lists each code once', () => {
  expect(new Set(FLAG_CODES).size).toBe(FLAG_CODES.length);
});

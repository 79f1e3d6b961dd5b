/** Every flag's code. Stored reports hold these, so a code that has been released stays. */
export const FLAG_CODES = [
  // Weight and balance
  'aboveMaxLandingWeight',
  'aboveMaxTakeoffWeight',
  'aftCg',
  'envelopeNotChecked',
  'forwardCg',
  'landingWeight',
  'lowestWeight',
  'rampWeight',
  'takeoffWeight',
  'unknownZone',
  'zeroFuelWeight',

  // Fuel
  'aboveFuelCapacity',
  'aboveMostFuel',
  'alternateMinima',
  'enoughFuel',
  'moreInTanks',
  'reserve',
  'runwayUnchecked',
  'tankCapacity',

  // Runway
  'aboveApproachClimbLimit',
  'aboveBalkedLandingLimit',
  'aboveClimbLimit',
  'accelerateGoExceeded',
  'allEngineGradient',
  'climbNotModelled',
  'controllerLimit',
  'crosswind',
  'endsNeedDirection',
  'gradientNotMet',
  'gradientWithoutTop',
  'headingEstimated',
  'headwindCapped',
  'landingLengthAssumed',
  'noRunwayLength',
  'obstacleNotCleared',
  'obstacles',
  'otherPlace',
  'runwayExceeded',
  'slopeUnknown',
  'surfaceFactor',
  'surfaceUnknown',
  'takeoffRule',
  'takeoffRuleOffered',
  'thinMargin',
  'variableWind',
  'wetRunway',

  // Aircraft limits
  'belowIcingSpeed',
  'cabinAboveField',
  'highCabin',
  'overspeed',
  'seaLevelCabin',
  'slowClimb',
  'temperatureLimited',
  'tooHigh',
  'tooHot',

  // Cruise level
  'belowTerrain',
  'cabin',
  'direction',
  'icing',
  'learned',
  'metricLevels',
  'mountains',
  'nearTerrain',
  'noLevel',
  'oneEngineCeiling',
  'rvsm',
  'shortCruise',
  'speedLimit',
  'terrain',
  'trueAltitude',
  'windHeld',

  // Weather
  'antiIce',
  'isaAssumed',
  'metar',
  'partialWinds',
  'sampleWeather',
  'surfaceDoubt',
  'surfaceNeeded',
  'typedWinds',
  'unusualAltimeter',
  'zeroWind',

  // NOTAMs
  'notamUnread',
  'runwayClosed',
  'runwayLimited',

  // Tables
  'chartNote',
  'corrected',
  'correctionLeftOut',
  'heldAxis',
  'import',
  'limitsDisagree',
  'mixedSources',

  // Plan
  'aircraftEdited',
  'briefingTime',
  'departurePassed',
  'pastedUnread',
  'routeSkipped',
  'typedOverReport',
  'unconfirmed',

  // Report
  'missing',
  'other',
] as const;

/** These are followed by a colon and the id of the part of a load that they are about. */
export const NAMED_FLAG_CODES = ['compartment', 'item', 'unplaced'] as const;

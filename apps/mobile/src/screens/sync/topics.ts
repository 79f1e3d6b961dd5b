import { formatCount, formatLevel } from '@turboprop/aero';
import { seatTemplateOf } from '@turboprop/calculators';
import {
  describeCondition,
  formatDate,
  formatInstant,
  type AircraftConfig,
  type FlightLog,
  type FlightPlan,
  type Load,
  type PlanEnd,
  type Quantity,
  type RecordKind,
  type RecordOf,
  type TableSet,
  type WeightLimits,
} from '@turboprop/domain';

/** One thing that a pilot would name in a record. */
export interface Topic {
  label: string;
  /** Absent when the record has none. */
  shown?: string | { value: number; quantity: Quantity };
  /** Its own lines, which stand in its place when only a few of them differ. */
  parts?: Topic[];
}

/** By the record's field. `null` is a field that says nothing to a pilot. */
export type Topics = Record<string, Topic | null>;

const text = (label: string, shown: string | undefined): Topic => ({
  label,
  shown: shown || undefined,
});
const yesNo = (label: string, value: boolean) => text(label, value ? 'Yes' : 'No');
const figure = (label: string, value: number | undefined, quantity: Quantity): Topic => ({
  label,
  shown: value === undefined ? undefined : { value, quantity },
});
const isSet = (label: string, value: unknown, parts?: Topic[]): Topic => ({
  ...text(label, value ? 'Set' : undefined),
  parts,
});

/** A list of things with a weight and an arm, by its total. */
function weighed<T extends { weightLb: number; armIn: number }>(
  label: string,
  rows: T[],
  nameOf: (row: T) => string,
): Topic {
  const total = rows.reduce((sum, { weightLb }) => sum + weightLb, 0);
  const parts = rows.flatMap((row) => [
    figure(nameOf(row), row.weightLb, 'weight'),
    figure(`${nameOf(row)}, arm`, row.armIn, 'arm'),
  ]);
  return { ...figure(label, total, 'weight'), parts };
}

const limitsOf = (limits: Partial<WeightLimits> = {}) => [
  figure('Ramp limit', limits.rampLb, 'weight'),
  figure('Takeoff limit', limits.takeoffLb, 'weight'),
  figure('Landing limit', limits.landingLb, 'weight'),
  figure('Zero-fuel limit', limits.zeroFuelLb, 'weight'),
  figure('Usable fuel', limits.usableFuelLb, 'weight'),
];

const capitalised = (name: string) => name.charAt(0).toUpperCase() + name.slice(1);

const aircraftTopics = (aircraft: AircraftConfig): Topics => ({
  emptyWeightLb: figure('Empty weight', aircraft.emptyWeightLb, 'weight'),
  emptyArmIn: figure('Empty arm', aircraft.emptyArmIn, 'arm'),
  name: text('Name', aircraft.name),
  registration: text('Registration', aircraft.registration),
  variant: text('Variant', aircraft.variant),
  seatTemplate: text('Cabin', seatTemplateOf(aircraft.variant, aircraft.seatTemplate).label),
  seats: {
    ...text('Seats', String(aircraft.seats.length)),
    parts: aircraft.seats.map(({ label, armIn }) => figure(`${label}, arm`, armIn, 'arm')),
  },
  fixedItems: weighed('Fixed items', aircraft.fixedItems, ({ label }) => label),
  modifications: isSet(
    'Modifications',
    aircraft.modifications,
    limitsOf(aircraft.modifications?.limits),
  ),
  corrections: isSet('Corrections', aircraft.corrections),
  runwayPolicy: isSet('Runway factors', aircraft.runwayPolicy),
  tableSetId: text('Tables', aircraft.tableSetId ? 'Your manual’s' : 'Modelled'),
  weighedOn: text('Weighed', aircraft.weighedOn && formatDate(aircraft.weighedOn)),
  rvsmApproved: yesNo('RVSM approved', aircraft.rvsmApproved),
  learnedFactorsOff: yesNo('Learned factors', !aircraft.learnedFactorsOff),
  notes: text('Notes', aircraft.notes),
  favourite: yesNo('Favourite', aircraft.favourite),
});

const loadTopics = (load: Load) => ({
  fuelLb: figure('Fuel', load.fuelLb, 'weight'),
  seats: weighed('In the seats', load.seats, ({ seatId }) =>
    /^\d/.test(seatId) ? `Seat ${seatId}` : capitalised(seatId),
  ),
  baggage: weighed('Baggage', load.baggage, ({ zone }) => `Baggage, ${zone}`),
  taxiFuelLb: figure('Taxi fuel', load.taxiFuelLb, 'weight'),
  tripFuelLb: figure('Trip fuel', load.tripFuelLb, 'weight'),
});

function endTopic(label: string, end: PlanEnd | undefined): Topic {
  const place = text(label, end && `${end.airport.icao} ${end.runway.ident}`);
  const parts = end && [
    place,
    text(`${label} flaps`, capitalised(end.flaps)),
    text(`${label} surface`, end.condition && describeCondition(end.condition)),
    figure(`${label} OAT`, end.conditions?.oatC, 'temperature'),
    figure(`${label} altimeter`, end.conditions?.altimeterInHg, 'altimeter'),
    figure(`${label} wind`, end.conditions?.windKt, 'speed'),
  ];
  return { ...place, parts };
}

const POWER = { normal: 'Normal', max: 'Maximum', range: 'Range' };

const planTopics = (plan: FlightPlan): Topics => ({
  departure: endTopic('Departure', plan.departure),
  arrival: endTopic('Destination', plan.arrival),
  etd: text('Departure time', plan.etd && formatInstant(plan.etd)),
  choice: text('Level', plan.choice && formatLevel(plan.choice.altitudeFt)),
  waypoints: text('Waypoints', String(plan.waypoints.length)),
  skipped: text('Skipped in the route', plan.skipped?.map(({ word }) => word).join(', ')),
  aircraft: text('Aircraft', plan.aircraft.name),
  load: {
    ...figure('Load: fuel', plan.load.fuelLb, 'weight'),
    parts: Object.values(loadTopics(plan.load)),
  },
  alternate: endTopic('Alternate', plan.alternate),
  cruise: text('Cruise options', POWER[plan.cruise.mode]),
  fuelPolicy: text('Fuel policy', `${plan.fuelPolicy.reserveMin} min reserve`),
  inTanksLb: figure('In the tanks', plan.inTanksLb, 'weight'),
  fetched: text('Weather', plan.fetched && 'Fetched'),
  pasted: text('Pasted briefings', String(plan.pasted.length)),
  status: null,
  givenFor: null,
  typedItemIds: null,
});

const tableSetTopics = (set: TableSet): Topics => ({
  name: text('Name', set.name),
  revision: text('Revision', set.revision),
  tables: text('Tables', formatCount(set.tables.length, 'table', 'tables')),
  limits: isSet('Weight limits', set.limits, limitsOf(set.limits)),
  envelope: isSet('Envelope', set.envelope),
  fuelMoments: isSet('Fuel moments', set.fuelMoments),
});

const flightLogTopics = (log: FlightLog): Topics => ({
  route: text('Route', log.route),
  actualTimeMin: figure('Time flown', log.actualTimeMin, 'time'),
  actualFuelLb: figure('Fuel burned', log.actualFuelLb, 'weight'),
});

const TOPICS: { [K in RecordKind]?: (record: RecordOf<K>) => Topics } = {
  aircraft: aircraftTopics,
  loadSheet: (sheet) => ({ name: text('Name', sheet.name), ...loadTopics(sheet) }),
  plan: planTopics,
  tableSet: tableSetTopics,
  flightLog: flightLogTopics,
  receipt: ({ expiresAt }) => ({ expiresAt: text('Ends', formatDate(expiresAt)) }),
};

/** What a pilot would compare in a record, the weightiest first. */
export const topicsOf = <K extends RecordKind>(kind: K, record: RecordOf<K>): Topics => ({
  ...TOPICS[kind]?.(record),
  updatedAt: null,
  version: null,
});

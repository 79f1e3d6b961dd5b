import { randomUUID } from 'node:crypto';
import { dataOf, EMPTY_LOAD, STORED_UNITS, aircraftConfigSchema } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json' with { type: 'json' };
import { isInsideEnvelope } from '../weight-balance/envelope.ts';
import { fuelMomentLbIn } from '../weight-balance/fuel.ts';
import {
  SEAT_TEMPLATES,
  answerWeightBalance,
  balanceTable,
  duplicateAircraft,
  envelopeChart,
  hasPilot,
  implausibleFigures,
  itemOnVariant,
  roomLeft,
  weightAndBalance,
  withBaggage,
  withFuel,
  withSeat,
} from '../weight-balance/index.ts';
import { AIRFRAMES, DATA, aircraftOf, loadOf } from './loading-fixtures.ts';

const { A, B } = AIRFRAMES;
const aircraft = aircraftOf('A', 9000, 195);
const NO_FUEL = { fuelLb: 0, taxiFuelLb: 0, tripFuelLb: 0 };
const KG = { ...STORED_UNITS, weight: 'kg' };

const casesOf = (id) => examples.vectors.find((vector) => vector.id === id).cases;
const ask = ([[emptyWeightLb, emptyArmIn], ...rest], fuel = NO_FUEL, airframe = A) =>
  answerWeightBalance(createPerformance({ ...DATA.A, airframe }), {
    emptyWeightLb,
    emptyArmIn,
    items: rest.map(([weightLb, armIn, zone]) => ({ weightLb, armIn, zone })),
    ...fuel,
  });
const messages = (...args) => dataOf(ask(...args)).flags.map(({ message }) => message);
const codes = (...args) => dataOf(ask(...args)).flags.map(({ code }) => code);

describe('worked examples', () => {
  it.each(casesOf('V16'))('V16: CG of $inputs.items', ({ inputs, expected }) => {
    const { zeroFuel } = dataOf(ask(inputs.items)).working.points;
    expect(zeroFuel).toMatchObject({
      weightLb: expected.weightLb,
      momentLbIn: expected.momentLbIn,
    });
    expect(zeroFuel.cgIn).toBeCloseTo(expected.cgIn, 4);
  });

  it.each(casesOf('V17'))('V17: four loading points', ({ inputs, expected }) => {
    const { items, fuelTable, ...fuel } = inputs;
    const { axes, data } = examples.fixtures[fuelTable];
    const fuelMoments = axes[0].values.map((fuelLb, index) => ({
      fuelLb,
      momentLbIn: data[index],
    }));
    const { outputs } = dataOf(ask(items, fuel, { ...A, fuelMoments }));
    for (const [name, value] of Object.entries(expected))
      expect(outputs[name]).toBeCloseTo(value, 4);
  });

  it.each(casesOf('V18'))('V18: $inputs.weightLb lb at $inputs.cgIn in', ({ inputs, expected }) => {
    const polygon = examples.fixtures.envelope.map(([weightLb, armIn]) => ({ weightLb, armIn }));
    for (const envelope of [polygon, [...polygon].reverse(), A.envelope]) {
      expect(isInsideEnvelope(envelope, inputs.weightLb, inputs.cgIn)).toBe(expected.inside);
    }
  });
});

describe('limits', () => {
  it('names the aft limit and the compartment together, and caps nothing', () => {
    const loaded = (bagsLb) => [
      [9000, 195],
      [200, 150],
      [bagsLb, 359, 'aftBaggage'],
    ];
    expect(codes(loaded(550))).toEqual([]);
    expect(messages(loaded(851))).toEqual(['Aft baggage limit (550 lb) exceeded by 301 lb']);
    expect(messages(loaded(860))).toEqual([
      'Aft CG limit (208.00 in) exceeded by 0.13 in at zero fuel; also at ramp, takeoff and landing',
      'Aft baggage limit (550 lb) exceeded by 310 lb',
    ]);
  });

  it('lets the ramp point stand above the envelope, up to the ramp limit', () => {
    const fuel = (fuelLb) => ({ fuelLb, taxiFuelLb: 100, tripFuelLb: 1000 });
    expect(codes([[12_000, 203]], fuel(3100))).toEqual([]);
    expect(messages([[12_000, 203]], fuel(3100.2))).toEqual([
      'Maximum ramp weight (15,100 lb) exceeded by 1 lb',
      'Maximum takeoff weight (15,000 lb) exceeded by 1 lb',
    ]);
  });

  it('checks zero-fuel and landing weights, and the foot of the envelope', () => {
    expect(codes([[12_500, 200]])).toEqual([]);
    expect(codes([[12_501, 200]])).toEqual(['zeroFuelWeight']);
    expect(codes([[6900, 200]])).toEqual(['lowestWeight']);
    const airframe = { ...A, limits: { ...A.limits, landingLb: 13_000 } };
    expect(codes([[12_000, 203]], { ...NO_FUEL, fuelLb: 2000, tripFuelLb: 900 }, airframe)).toEqual(
      ['landingWeight'],
    );
  });

  it('flags overfull tanks without extrapolating the fuel moment', () => {
    const { outputs, flags } = dataOf(
      ask([[10_000, 200]], { ...NO_FUEL, fuelLb: 3700, taxiFuelLb: 100 }),
    );
    expect(flags.map(({ message }) => message)).toEqual([
      'Tank capacity (3,611 lb) exceeded by 89 lb',
    ]);
    expect(outputs).toMatchObject({
      rampLb: 13_700,
      rampCgIn: null,
      takeoffCgIn: expect.any(Number),
    });
  });

  it('catches a burn path that leaves the envelope between two good points', () => {
    const { working, flags } = dataOf(
      ask([[9500, 191.6]], { ...NO_FUEL, fuelLb: 2200, tripFuelLb: 2190 }),
    );
    expect(Object.values(working.points).every((point) => point.withinLimits)).toBe(true);
    expect(flags).toMatchObject([
      { code: 'forwardCg', message: expect.stringContaining('during the burn, with 402 lb') },
    ]);
  });

  it('agrees with checking the burn pound by pound, on any shape of envelope', () => {
    const diamond = [
      [7000, 195],
      [11_000, 190],
      [15_000, 199],
      [15_000, 208],
      [7000, 197],
    ];
    const envelopes = [A.envelope, diamond.map(([weightLb, armIn]) => ({ weightLb, armIn }))];
    fc.assert(
      fc.property(
        fc.constantFrom(...envelopes),
        fc.integer({ min: 8000, max: 11_300 }),
        fc.integer({ min: 19_000, max: 20_900 }),
        fc.integer({ min: 1, max: 3611 }),
        (envelope, zeroFuelLb, hundredths, fuelLb) => {
          const moment = (zeroFuelLb * hundredths) / 100;
          const inside = Array.from({ length: fuelLb + 1 }, (_, lb) =>
            isInsideEnvelope(
              envelope,
              zeroFuelLb + lb,
              (moment + fuelMomentLbIn(A.fuelMoments, lb)) / (zeroFuelLb + lb),
            ),
          ).every(Boolean);
          const found = codes(
            [[zeroFuelLb, hundredths / 100]],
            { ...NO_FUEL, fuelLb, tripFuelLb: fuelLb },
            { ...A, envelope },
          );
          expect(found.length === 0).toBe(inside);
        },
      ),
    );
  });

  it('takes the dust left by converted figures for empty tanks', () => {
    for (const dustLb of [1e-12, -1e-12]) {
      const { outputs, flags } = dataOf(
        ask([[10_000, 200]], { fuelLb: 1000, taxiFuelLb: 100, tripFuelLb: 900 + dustLb }),
      );
      expect(outputs.landingCgIn).toBeCloseTo(200, 9);
      expect(flags).toEqual([]);
    }
  });

  it('shows more digits where two would hide an exceeded limit', () => {
    const { working, flags } = dataOf(ask([[10_000, 208.002]]));
    expect(flags[0].message).toContain('exceeded by 0.002 in');
    expect(balanceTable(working, STORED_UNITS).rows[1].arm).toBe('208.002');
  });

  it("checks the chart cases' placard, and counts a fixed item toward the hold it sits in", () => {
    const b = aircraftOf('B', 8300, 183);
    b.fixedItems[0].weightLb = 60;
    b.fixedItems.push({ id: randomUUID(), label: 'Life raft', weightLb: 70, armIn: 325 });
    const { flags } = dataOf(weightAndBalance(B, b, loadOf(b, {}, [500]), KG));
    expect(flags.map(({ message }) => message)).toEqual([
      'Aft baggage limit (249 kg) exceeded by 10 kg',
      'Chart cases limit (22 kg) exceeded by 5 kg',
    ]);
  });
});

describe('the request', () => {
  it.each([
    [
      [
        [9000, 195],
        [-1, 150],
      ],
      NO_FUEL,
      'items.0.weightLb',
    ],
    [
      [
        [9000, 195],
        ['', 150],
      ],
      NO_FUEL,
      'items.0.weightLb',
    ],
    [[[0, 195]], NO_FUEL, 'emptyWeightLb'],
    [[[9000, 195]], { fuelLb: 1000, taxiFuelLb: 100 }, 'tripFuelLb'],
    [[[9000, 195]], { fuelLb: 1000, taxiFuelLb: 100, tripFuelLb: 901 }, 'tripFuelLb'],
  ])('refuses %j with %j', (items, fuel, field) => {
    expect(ask(items, fuel).error).toMatchObject({ kind: 'invalidInput', field });
  });

  it('accepts a burn of exactly the fuel on board, and says when a zone is unknown', () => {
    expect(
      codes(
        [
          [9000, 200],
          [10, 100, 'nose'],
        ],
        { fuelLb: 1000, taxiFuelLb: 100, tripFuelLb: 900 },
      ),
    ).toEqual(['unknownZone']);
  });
});

describe('a load on an aircraft', () => {
  it('starts with nothing on board, and takes taxi fuel with the first fuel', () => {
    expect(dataOf(weightAndBalance(A, aircraft, EMPTY_LOAD)).points.ramp).toMatchObject({
      weightLb: 9000,
      cgIn: 195,
    });
    expect(hasPilot(aircraft, EMPTY_LOAD)).toBe(false);
    const fuelled = withFuel(A, EMPTY_LOAD, 2000);
    expect(fuelled.taxiFuelLb).toBe(100);
    expect(withFuel(A, { ...fuelled, taxiFuelLb: 0 }, 2500).taxiFuelLb).toBe(0);
    expect(withFuel(A, fuelled, 0)).toEqual(EMPTY_LOAD);
  });

  it('uses the arm typed with a seat until the seat itself is moved', () => {
    const load = withSeat(EMPTY_LOAD, aircraft.seats[0], 200, 150);
    const armOn = (config) => dataOf(weightAndBalance(A, config, load)).items[1].armIn;
    expect(armOn(aircraft)).toBe(150);
    expect(armOn({ ...aircraft, seats: [{ ...aircraft.seats[0], armIn: 131 }] })).toBe(131);
  });

  it('keeps and flags weight whose seat or compartment is gone', () => {
    const load = loadOf(aircraft, { '1L': 180, '4L': 170 }, [100, 50]);
    const { items, points, flags } = dataOf(weightAndBalance(B, aircraftOf('B', 8300, 185), load));
    expect(points.zeroFuel.weightLb).toBe(8800);
    expect(items.map(({ armIn }) => armIn)).toEqual([185, 176, 325, 292, 220]);
    expect(flags.map(({ code }) => code)).toEqual(['unplaced:4L', 'unplaced:wingLockers']);
  });

  it('keeps a far-off point inside the chart', () => {
    const balance = dataOf(weightAndBalance(A, aircraft, loadOf(aircraft, {}, [9000])));
    const { markers, plot } = envelopeChart(A.envelope, balance, KG, { width: 340, height: 260 });
    expect(markers).toHaveLength(4);
    for (const { x, y, withinLimits } of markers) {
      expect([
        x > plot.left,
        x < plot.right,
        y > plot.top,
        y < plot.bottom,
        !withinLimits,
      ]).not.toContain(false);
    }
  });
});

describe('room left', () => {
  it('names the limit that binds', () => {
    const heavy = aircraftOf('A', 10_000, 204);
    const room = roomLeft(
      A,
      heavy,
      loadOf(heavy, { pilot: 200 }, [], { fuelLb: 2000, taxiFuelLb: 100 }),
    );
    expect(room.payload).toEqual({ weightLb: 2300, limit: 'Maximum zero-fuel weight' });
    expect(room.fuel).toEqual({ weightLb: 1611, limit: 'Tank capacity' });
    expect(Object.values(room.compartments).map(({ limit }) => limit)).toEqual([
      'Aft CG limit',
      'Wing lockers limit',
    ]);
  });

  it('offers what fits, and not a pound more', () => {
    const lb = (max) => fc.integer({ min: 0, max });
    fc.assert(
      fc.property(
        fc.integer({ min: 196, max: 206 }),
        lb(900),
        lb(900),
        lb(500),
        lb(3000),
        (armIn, front, back, bags, fuelLb) => {
          const config = aircraftOf('A', 10_000, armIn);
          const load = loadOf(config, { pilot: 200, '1L': front, '3L': back }, [bags], { fuelLb });
          const fits = (tried) => dataOf(weightAndBalance(A, config, tried)).withinLimits;
          fc.pre(fits(load));
          const { fuel, compartments } = roomLeft(A, config, load);
          const [aft] = A.compartments;
          for (const extra of [0, 1]) {
            expect(fits({ ...load, fuelLb: fuelLb + fuel.weightLb + extra })).toBe(extra === 0);
            expect(
              fits(withBaggage(load, aft, bags + compartments[aft.zone].weightLb + extra)),
            ).toBe(extra === 0);
          }
        },
      ),
    );
  });
});

describe('configurations', () => {
  it.each(['A', 'B'])('has plausible templates for variant %s', (variant) => {
    const config = aircraftOf(variant, 9000, 195);
    expect(SEAT_TEMPLATES[variant].length).toBeGreaterThanOrEqual(3);
    for (const { id, seats } of SEAT_TEMPLATES[variant]) {
      expect(
        implausibleFigures(
          aircraftConfigSchema.parse({ ...config, seatTemplate: id, seats }),
          STORED_UNITS,
        ),
      ).toEqual([]);
    }
  });

  it('questions kilograms typed as pounds, and a slipped point', () => {
    expect(implausibleFigures(aircraftOf('A', 4300, 19.5), STORED_UNITS)).toEqual([
      'The empty weight is 4,300 lb. On this variant it is usually 8,500 lb to 11,000 lb.',
      'The empty arm is 19.50 in. On this variant it is usually 188.00 in to 210.00 in.',
    ]);
  });

  it('moves only unedited standard items to the other variant', () => {
    const [cases, cabinet] = aircraft.fixedItems;
    expect(itemOnVariant(cases, 'A', 'B').maxLb).toBe(50);
    expect(itemOnVariant(cabinet, 'A', 'B').armIn).toBe(158);
    expect(itemOnVariant({ ...cabinet, armIn: 160 }, 'A', 'B').armIn).toBe(160);
  });

  it('duplicates deeply, within the length of a name', () => {
    const copy = aircraftConfigSchema.parse(
      duplicateAircraft({ ...aircraft, name: 'x'.repeat(40) }, randomUUID),
    );
    expect(copy.id).not.toBe(aircraft.id);
    expect(copy.fixedItems[0].id).not.toBe(aircraft.fixedItems[0].id);
    expect(duplicateAircraft(aircraft, randomUUID).seats[0]).not.toBe(aircraft.seats[0]);
  });
});

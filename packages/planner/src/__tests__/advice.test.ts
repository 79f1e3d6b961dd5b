import { isaTempC } from '@turboprop/aero';
import { STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { stepPlacesNm } from '../advice/step-climb.ts';
import { fly } from '../flight.ts';
import {
  advise,
  checkChoice,
  compareLevels,
  describeComparison,
  describeHeldLow,
  describeLead,
  describeOutcomes,
  fallbacksOf,
  findHeldLow,
  highlightsOf,
  isAssignable,
  neighboursOf,
  positionAt,
} from '../index.ts';
import { altitudesOf, levelOf, rank, tripOf, wind } from './trips.ts';

const JET = [wind(12_000, 280, 10), wind(18_000, 280, 40), wind(28_000, 280, 130)];

describe('why the best level wins', () => {
  it('puts nothing down to wind in still air, and weighs speed against flow', () => {
    const ranking = rank(tripOf('KTEB', 'KORD'));
    const { parts, score } = compareLevels(levelOf(ranking, 28_000), levelOf(ranking, 32_000));
    expect(parts.wind).toBeCloseTo(0, 6);
    expect(parts.speed).toBeGreaterThan(0);
    expect(parts.flow).toBeLessThan(0);
    expect(parts.wind + parts.speed + parts.flow + parts.climb).toBeCloseTo(score, 9);
  });

  it('leaves to the climb only what the climb and descent cost beyond the cruise they replace', () => {
    const ranking = rank(tripOf('KTEB', 'KCLE', { levels: JET }));
    const [a, b] = [levelOf(ranking, 18_000), levelOf(ranking, 24_000)];
    const cost = (phase) => phase.fuelLb + 10 * phase.timeMin;
    const perNm = (cost(a.cruise) / a.cruise.distanceNm + cost(b.cruise) / b.cruise.distanceNm) / 2;
    const slopes = cost(b.climb) + cost(b.descent) - cost(a.climb) - cost(a.descent);
    const replaced = perNm * (a.cruise.distanceNm - b.cruise.distanceNm);
    expect(compareLevels(a, b).parts.climb).toBeCloseTo(slopes - replaced, 6);
    expect(describeComparison(a, b, STORED_UNITS)).toMatch(
      /^FL240 takes \d+ min longer (and|but) burns \d+ lb \w+\. It loses mainly because the wind is 5\d kt worse\.$/,
    );
  });

  it('blames nothing for a tie', () => {
    const [best] = rank(tripOf('KTEB', 'KCLE')).options;
    const twin = { ...best, altitudeFt: 18_000, score: best.score + 0.5 };
    const options = [{ ...best, altitudeFt: 20_000 }, twin];
    const excluded = [{ altitudeFt: 21_000, kind: 'tooHigh' }];
    expect(describeLead({ options, excluded }, STORED_UNITS)).toBe(
      'FL180 does as well. The trip is too short to go higher.',
    );
  });

  it('marks the fastest, the least fuel, the neighbours and the best that ATC can assign', () => {
    const ranking = rank(tripOf('KTEB', 'KORD'));
    const { best, fastest, leastFuel, bestAssignable } = highlightsOf(ranking);
    expect(fastest.timeMin).toBe(Math.min(...ranking.options.map((each) => each.timeMin)));
    expect(leastFuel.fuelLb).toBe(Math.min(...ranking.options.map((each) => each.fuelLb)));
    expect(best.tags).toContain('rvsm');
    expect(bestAssignable.altitudeFt).toBe(28_000);
    expect(neighboursOf(ranking)[0].altitudeFt).toBe(best.altitudeFt - 2000);
  });
});

describe('if ATC holds the flight low', () => {
  it('finds the lowest level that keeps the reserve, and the knot of headwind that breaks it', () => {
    const trip = tripOf('KTEB', 'KORD', { fuelLb: 2750 });
    const ranking = rank(trip);
    const heldLow = findHeldLow(trip, ranking);
    const { altitudeFt } = heldLow.flight;
    expect(altitudesOf(fallbacksOf(ranking))).toEqual([28_000, 26_000, altitudeFt]);
    const keptAt = (headwindKt) =>
      altitudesOf(rank({ ...trip, forecastError: { headwindKt, isaDevC: 0 } }).options);
    expect(altitudeFt).toBe(Math.min(...altitudesOf(ranking.options)));
    expect(keptAt(heldLow.spareHeadwindKt)).toContain(altitudeFt);
    expect(keptAt(heldLow.spareHeadwindKt + 1)).not.toContain(altitudeFt);
    const words = (spareHeadwindKt) =>
      describeHeldLow({ ...heldLow, spareHeadwindKt }, STORED_UNITS);
    expect(words(21)).toMatch(/lowest level that keeps the reserve\..* more than 21 kt of extra/);
    expect(words(0)).toMatch(/which any extra headwind would use up\.$/);
  });

  it('offers the level above as well, which may be the only way out', () => {
    const levels = [wind(6000, 280, 0), wind(18_000, 280, 140)];
    const ranking = rank(tripOf('KTEB', 'KCLE', { levels }));
    expect(ranking.options[0].altitudeFt).toBe(Math.min(...altitudesOf(ranking.options)));
    const [over, ...others] = fallbacksOf(ranking);
    expect(others).toEqual([]);
    expect(isAssignable(over)).toBe(true);
    expect(over.altitudeFt - ranking.options[0].altitudeFt).toBeOneOf([1000, 2000]);
    expect(describeLead(ranking, STORED_UNITS)).toMatch(
      /^The terrain allows nothing lower\. Up at [\d,]+ ft the wind is \d+ kt worse\.$/,
    );
  });

  it('ranks all three modes as if each had been chosen', () => {
    const trip = tripOf('KTEB', 'KCLE');
    const { modes } = advise(trip, rank(trip));
    expect(modes.map(({ mode }) => mode)).toEqual(['normal', 'max', 'range']);
    expect(modes[2].ranking).toEqual(rank(tripOf('KTEB', 'KCLE', { cruise: { mode: 'range' } })));
  });
});

describe('a wrong forecast', () => {
  const verdicts = (trip, pick) => {
    const ranking = rank(trip);
    return checkChoice(advise(trip, ranking).wrongForecasts, pick(ranking));
  };

  it('leaves the best level standing when fuel is ample', () => {
    const outcomes = verdicts(tripOf('KTEB', 'KCLE'), (ranking) => ranking.options[0]);
    expect(outcomes.map(({ label }) => label)).toEqual([
      '20 kt more headwind',
      '20 kt more tailwind',
      '10 °C warmer',
      '10 °C colder',
    ]);
    expect(outcomes.slice(0, 2).map(({ verdict }) => verdict)).toEqual(['holds', 'holds']);
  });

  it('breaks the reserve of a level with little to spare', () => {
    const tightest = ({ options }) => options.reduce((a, b) => (a.marginLb < b.marginLb ? a : b));
    const outcomes = verdicts(tripOf('KTEB', 'KORD', { fuelLb: 2750 }), tightest);
    expect(outcomes[0]).toMatchObject({ verdict: 'fails', exclusion: { kind: 'fuel' } });
    expect(outcomes[1].verdict).toBe('beaten');
    expect(describeOutcomes(outcomes)).toMatch(
      /^20 kt more headwind.*: not enough fuel to keep the reserve\.$/,
    );
  });
});

describe('a step climb', () => {
  const { route } = tripOf('KTEB', 'KMCI').survey;
  const column = (nm, levels) => ({
    ...positionAt(route, nm),
    reachNm: 300,
    validAt: '2027-01-06T14:00:00Z',
    levels: levels.map((level) => ({ ...level, tempC: isaTempC(level.altitudeFt) })),
  });
  // A jet over the first third of the route, and calm air beyond it.
  const columns = [0, 250].map((nm) => column(nm, JET));
  columns.push(...[500, 750, 950].map((nm) => column(nm, [wind(9000, 0, 0)])));
  const trip = tripOf('KTEB', 'KMCI', { columns, fuelLb: 3611, zeroFuelWeightLb: 10_400 });
  const ranking = rank(trip);

  it('stays under a jet and climbs beyond it, no worse than any one-step profile', () => {
    const { stepClimb } = advise(trip, ranking);
    expect(stepClimb.altitudeFt).toBeLessThan(22_000);
    expect(stepClimb.score).toBeLessThan(ranking.options[0].score - 50);
    expect(
      stepClimb.steps.every((step) => (step.altitudeFt - stepClimb.altitudeFt) % 2000 === 0),
    ).toBe(true);
    let bestOneStep = Infinity;
    for (const atNm of stepPlacesNm(route.distanceNm)) {
      for (let altitudeFt = 8000; altitudeFt < 34_000; altitudeFt += 1000) {
        for (let toFt = altitudeFt + 2000; toFt <= 35_000; toFt += 2000) {
          const flight = fly(trip, ranking, { altitudeFt, steps: [{ atNm, altitudeFt: toFt }] });
          if (flight.marginLb >= 0) bestOneStep = Math.min(bestOneStep, flight.score);
        }
      }
    }
    expect(bestOneStep).toBeLessThan(ranking.options[0].score);
    expect(stepClimb.score).toBeLessThanOrEqual(bestOneStep + 1e-6);
  });

  it('keeps to assignable levels when asked', () => {
    const roomy = { ...trip, cruise: { ...trip.cruise, mode: 'range' } };
    expect(isAssignable(advise(roomy, rank(roomy), true).stepClimb)).toBe(true);
  });

  it('is not offered when one level is as good', () => {
    const short = tripOf('KTEB', 'KBOS');
    expect(advise(short, rank(short)).stepClimb).toBeUndefined();
  });
});

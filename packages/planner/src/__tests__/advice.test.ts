import { isaTempC } from '@turboprop/aero';
import { describe, expect, it } from 'vitest';
import { stepPlacesNm } from '../advice/step-climb.ts';
import { fly } from '../flight.ts';
import {
  advise,
  checkChoice,
  compareLevels,
  describeBadge,
  describeComparison,
  describeHeldLow,
  describeLead,
  describeOutcomes,
  fallbacksOf,
  findHeldLow,
  isFileable,
  neighboursOf,
  positionAt,
} from '../index.ts';
import { altitudesOf, levelOf, rank, tripOf, wind } from './trips.ts';

const JET = [wind(12_000, 280, 10), wind(18_000, 280, 40), wind(28_000, 280, 130)];
const US = tripOf('KTEB', 'KCLE');

describe('why the level to file wins', () => {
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
    expect(describeComparison(a, b, US)).toMatch(
      /^FL240 takes \d+ min longer (and|but) burns \d+ lb \w+\. It loses mainly because the wind is 5\d kt worse\.$/,
    );
  });

  it('blames nothing for a tie', () => {
    const [best] = rank(tripOf('KTEB', 'KCLE')).options;
    const twin = { ...best, tags: [], altitudeFt: 18_000, score: best.score + 0.5 };
    const options = [{ ...best, altitudeFt: 20_000 }, twin];
    const excluded = [{ altitudeFt: 22_000, kind: 'tooHigh' }];
    expect(describeLead({ options, excluded, toFile: options[0] }, US)).toBe(
      'FL180 does as well. The trip is too short to go higher.',
    );
  });

  it('compares it only with levels that can be filed, and says what bars the lowest score', () => {
    const trip = tripOf('KTEB', 'KORD');
    const ranking = rank(trip);
    expect(ranking.toFile.altitudeFt).toBe(28_000);
    expect(altitudesOf(neighboursOf(ranking))).toEqual([26_000]);
    expect(describeLead(ranking, trip)).toMatch(
      /^Down at FL260 .* Any higher needs RVSM approval\.$/,
    );
    expect(describeBadge(ranking, trip)).toMatch(
      /^FL3\d0 .* burns \d+ lb less; it .*needs RVSM approval\.$/,
    );
    expect(describeBadge({ ...ranking, toFile: ranking.options[0] }, trip)).toBeUndefined();
  });
});

describe('if ATC holds the flight low', () => {
  it('finds the lowest level that keeps the reserve, and the knot of headwind that breaks it', () => {
    const trip = tripOf('KTEB', 'KORD', { fuelLb: 2750 });
    const ranking = rank(trip);
    const heldLow = findHeldLow(trip, ranking);
    const { altitudeFt } = heldLow.flight;
    expect(altitudesOf(fallbacksOf(ranking))).toEqual([...new Set([26_000, 24_000, altitudeFt])]);
    const keptAt = (headwindKt) =>
      altitudesOf(rank({ ...trip, forecastError: { headwindAt: () => headwindKt } }).options);
    expect(altitudeFt).toBe(Math.min(...altitudesOf(ranking.options.filter(isFileable))));
    expect(keptAt(heldLow.spareHeadwindKt)).toContain(altitudeFt);
    expect(keptAt(heldLow.spareHeadwindKt + 1)).not.toContain(altitudeFt);
    const words = (spareHeadwindKt) => describeHeldLow({ ...heldLow, spareHeadwindKt }, US);
    expect(words(21)).toMatch(
      /lowest level you can file that keeps the reserve\..* more than 21 kt of extra/,
    );
    expect(words(0)).toMatch(/which any extra headwind would use up\.$/);
  });

  it('offers the level above as well, which may be the only way out', () => {
    const levels = [wind(6000, 280, 0), wind(24_000, 280, 170)];
    const ranking = rank(tripOf('KTEB', 'KCLE', { levels }));
    const [over, ...others] = fallbacksOf(ranking);
    expect(others).toEqual([]);
    expect(isFileable(over)).toBe(true);
    expect(over.altitudeFt - ranking.toFile.altitudeFt).toBe(2000);
    expect(describeLead(ranking, US)).toMatch(
      /^No lower level is assured clear of the terrain\. Up at [\d,]+ ft the wind is \d+ kt worse\.$/,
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
    const outcomes = verdicts(tripOf('KTEB', 'KCLE'), (ranking) => ranking.toFile);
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
    expect(stepClimb.score).toBeLessThan(ranking.toFile.score - 50);
    expect(
      stepClimb.steps.every((step) => (step.altitudeFt - stepClimb.altitudeFt) % 2000 === 0),
    ).toBe(true);
    let bestOneStep = Infinity;
    for (const atNm of stepPlacesNm(route.distanceNm)) {
      for (let altitudeFt = 8000; altitudeFt < 34_000; altitudeFt += 1000) {
        for (let toFt = altitudeFt + 2000; toFt <= 35_000; toFt += 2000) {
          const flight = fly(trip, ranking, { altitudeFt, steps: [{ atNm, altitudeFt: toFt }] });
          if (flight.marginLb >= 0 && isFileable(flight))
            bestOneStep = Math.min(bestOneStep, flight.score);
        }
      }
    }
    expect(bestOneStep).toBeLessThan(ranking.toFile.score);
    expect(stepClimb.score).toBeLessThanOrEqual(bestOneStep + 1e-6);
  });

  it('keeps to levels that can be filed', () => {
    expect(isFileable(advise(trip, ranking).stepClimb)).toBe(true);
  });

  it('is offered only when it saves at least 1 %', () => {
    const { stepClimb } = advise(trip, ranking);
    const against = (times) =>
      advise(trip, { ...ranking, toFile: { ...ranking.toFile, score: stepClimb.score * times } });
    expect(against(1.011).stepClimb).toEqual(stepClimb);
    expect(against(1.009).stepClimb).toBeUndefined();
  });

  it('is not offered when one level is as good', () => {
    const short = tripOf('KTEB', 'KBOS');
    expect(advise(short, rank(short)).stepClimb).toBeUndefined();
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as aero from '../index.ts';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const altitude = between(-2000, 60_000);
const bearing = between(0, 360);
const place = fc.record({ lat: between(-90, 90), lon: between(-180, 180) });
const holds = (...args) => fc.assert(fc.property(...args));

describe('the atmosphere', () => {
  it('gives back the altitude of a pressure, on both sides of the tropopause', () =>
    holds(altitude, (ft) => {
      expect(aero.altitudeOfPressureFt(aero.pressurePa(ft))).toBeCloseTo(ft, 5);
    }));

  it('has a density altitude equal to pressure altitude at ISA, and higher when warmer', () =>
    holds(altitude, between(1, 40), (ft, warmer) => {
      expect(aero.densityAltitudeFt(ft, aero.isaTempC(ft))).toBeCloseTo(ft, 5);
      expect(aero.densityAltitudeFt(ft, aero.isaTempC(ft) + warmer)).toBeGreaterThan(ft);
    }));

  it('turns CAS into TAS and back', () =>
    holds(between(60, 260), between(-2000, 35_000), between(-70, 50), (cas, ft, oat) => {
      expect(aero.tasToCas(aero.casToTas(cas, ft, oat), ft, oat)).toBeCloseTo(cas, 6);
    }));
});

describe('great circles', () => {
  it('reach the destination after the distance on the initial course', () =>
    holds(place, place, (from, to) => {
      const end = aero.pointAlong(from, aero.initialCourseDeg(from, to), aero.distanceNm(from, to));
      expect(aero.distanceNm(end, to)).toBeLessThan(0.001);
    }));

  it('leave the South Pole along the right meridian', () => {
    const [pole, mcMurdo] = [
      { lat: -90, lon: 0 },
      { lat: -77.85, lon: 166.47 },
    ];
    const point = aero.pointAlong(pole, aero.initialCourseDeg(pole, mcMurdo), 300);
    expect(point.lon).toBeCloseTo(166.47, 6);
  });

  it('wrap every angle into one turn', () => {
    expect([-1e-15, -90, 360, 725].map(aero.wrapDeg)).toEqual([0, 270, 0, 5]);
    expect([180, 190, -190].map(aero.wrapSignedDeg)).toEqual([-180, -170, 170]);
  });
});

describe('wind', () => {
  it('and the heading flown add up to the ground speed along the course', () =>
    holds(bearing, between(150, 320), bearing, between(0, 140), (course, tas, from, kt) => {
      const { data } = aero.windTriangle(course, tas, from, kt);
      const air = aero.toWindVector(data.headingDeg + 180, tas);
      const wind = aero.toWindVector(from, kt);
      const ground = aero.toWindVector(course + 180, data.groundSpeedKt);
      expect(air.eastKt + wind.eastKt).toBeCloseTo(ground.eastKt, 6);
      expect(air.northKt + wind.northKt).toBeCloseTo(ground.northKt, 6);
    }));

  it('has no solution when the crosswind exceeds the airspeed', () => {
    expect(aero.windTriangle(0, 100, 100, 120).error.kind).toBe('noSolution');
  });

  it('square to the runway, or calm, is not a tailwind', () => {
    expect(aero.planningWind(90, { windDirDeg: 360, windKt: 10, gustKt: 20 }).headwindKt).toBe(0);
    expect(aero.planningWind(90, { windDirDeg: 270, windKt: 0 }).headwindKt).toBe(0);
  });

  it('for planning is no better than any direction of its sector', () =>
    holds(bearing, bearing, between(60, 180), between(0, 1), (runway, start, width, share) => {
      const planned = aero.planningWind(runway, {
        windDirDeg: aero.wrapDeg(start + width / 2),
        windKt: 10,
        gustKt: 18,
        sectorDeg: [start, aero.wrapDeg(start + width)],
      });
      for (const kt of [10, 18]) {
        const met = aero.windComponents(runway, start + width * share, kt);
        expect(planned.headwindKt).toBeLessThanOrEqual(met.headwindKt + 1e-9);
        expect(planned.crosswindKt).toBeGreaterThanOrEqual(Math.abs(met.crosswindKt) - 1e-9);
      }
    }));
});

describe('units', () => {
  it.each(Object.entries(aero.UNIT_SIZES))('of %s convert there and back', (dimension, sizes) => {
    const unit = fc.constantFrom(...Object.keys(sizes));
    holds(between(-20_000, 20_000), unit, unit, (value, from, to) => {
      const there = aero.convert(dimension, value, from, to);
      expect(aero.convert(dimension, there, to, from)).toBeCloseTo(value, 8);
    });
  });
});

import { describe, expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json';
import * as aero from '../index.ts';

const place = ([lat, lon]) => ({ lat, lon });
const inHg = (hPa) => aero.convert('pressure', hPa, 'hPa', 'inHg');

function convert(value, conversion) {
  const [from, to] = conversion.replace('usGal', 'US gal').split('>');
  if (to === 'lb@6.7') {
    return aero.convert('volume', value, from, 'US gal') * aero.JET_A_LB_PER_US_GAL;
  }
  if (from === 'deltaC') return aero.convert('temperatureDifference', value, 'C', 'F');
  const [dimension] = Object.entries(aero.UNIT_SIZES).find(([, sizes]) => from in sizes);
  return aero.convert(dimension, value, from, to);
}

const ANSWERS = {
  isa: ({ paFt }) => ({
    tempC: aero.isaTempC(paFt),
    pressureHpa: aero.pressurePa(paFt) / 100,
    sigma: aero.densityRatio(paFt, aero.isaTempC(paFt)),
    speedOfSoundKt: aero.speedOfSoundKt(aero.isaTempC(paFt)),
  }),
  pressureAltitude: ({ elevFt, altimeterInHg, qnhHpa }) => ({
    paFt: aero.fieldPressureAltitudeFt(elevFt, altimeterInHg ?? inHg(qnhHpa)),
  }),
  densityAltitude: ({ paFt, oatC }) => ({
    daFt: aero.densityAltitudeFt(paFt, oatC),
    isaDevC: aero.isaDeviationC(paFt, oatC),
  }),
  casToTas: ({ casKt, paFt, oatC }) => ({
    mach: aero.casToMach(casKt, paFt),
    tasKt: aero.casToTas(casKt, paFt, oatC),
    easKt: aero.machToEas(aero.casToMach(casKt, paFt), paFt),
  }),
  machToCas: ({ mach, paFt }) => ({ casKt: aero.machToCas(mach, paFt) }),
  staticTemp: ({ indicatedC, mach, recovery }) => ({
    oatC: aero.staticTempC(indicatedC, mach, recovery),
  }),
  windTriangle({ courseTrueDeg, tasKt, windFromTrueDeg, windKt }) {
    const { data, error } = aero.windTriangle(courseTrueDeg, tasKt, windFromTrueDeg, windKt);
    if (error) return { error: error.message };
    return {
      wcaDeg: data.correctionDeg,
      headingTrueDeg: data.headingDeg,
      gsKt: data.groundSpeedKt,
    };
  },
  windComponents({ runwayTrueDeg, windDeg, windKt, windRef, variationEastDeg }) {
    const fromDeg = windDeg + (windRef === 'magnetic' ? variationEastDeg : 0);
    const { headwindKt, crosswindKt } = aero.windComponents(runwayTrueDeg, fromDeg, windKt);
    return { headwindKt, crosswindFromRightKt: crosswindKt };
  },
  planningWind({ runwayTrueDeg, windDeg, speed, gust, sector, unit }) {
    const { headwindKt, crosswindKt } = aero.planningWind(runwayTrueDeg, {
      windDirDeg: windDeg,
      windKt: aero.convert('speed', speed, unit === 'MPS' ? 'm/s' : 'kt', 'kt'),
      gustKt: gust,
      sectorDeg: sector,
    });
    return { headwindKt, maxCrosswindKt: crosswindKt };
  },
  windAloft({ lower, upper, altFt }) {
    const blend = (a, b) => a + ((b - a) * (altFt - lower.altFt)) / (upper.altFt - lower.altFt);
    const [a, b] = [lower, upper].map(({ deg, kt }) => aero.toWindVector(deg, kt));
    const { windDirDeg, windKt } = aero.fromWindVector({
      eastKt: blend(a.eastKt, b.eastKt),
      northKt: blend(a.northKt, b.northKt),
    });
    return { fromDeg: windDirDeg, kt: windKt, tempC: blend(lower.tempC, upper.tempC) };
  },
  cabinAltitude: ({ paFt, diffPsi }) => ({ cabinAltFt: aero.cabinAltitudeFt(paFt, diffPsi) }),
  controllerLanding: ({ elevFt, qnhHpa, marginFt }) => ({
    settingFt: aero.fieldPressureAltitudeFt(elevFt, inHg(qnhHpa)) + marginFt,
  }),
  greatCircle({ fromLatLon, toLatLon }) {
    const [from, to] = [place(fromLatLon), place(toLatLon)];
    const distanceNm = aero.distanceNm(from, to);
    const initialTrueDeg = aero.initialCourseDeg(from, to);
    const middle = aero.pointAlong(from, initialTrueDeg, distanceNm / 2);
    const finalTrueDeg = aero.finalCourseDeg(from, to);
    return { distanceNm, initialTrueDeg, finalTrueDeg, midLat: middle.lat, midLon: middle.lon };
  },
  convert: ({ value, conversion }) => ({ value: convert(value, conversion) }),
};

describe.each(Object.keys(ANSWERS))('worked examples of %s', (fn) => {
  const cases = examples.vectors.filter((vector) => vector.fn === fn).flatMap(({ cases }) => cases);

  it.each(cases)('$inputs', ({ inputs, expected, tolerance }) => {
    const answer = ANSWERS[fn](inputs);
    for (const [field, value] of Object.entries(expected)) {
      if (typeof value === 'string') expect(answer[field]).toBe(value);
      else expect(Math.abs(answer[field] - value), field).toBeLessThanOrEqual(tolerance[field]);
    }
  });
});

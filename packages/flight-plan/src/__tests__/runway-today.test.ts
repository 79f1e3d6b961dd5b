import { bundledCycle } from '@turboprop/bundled-data';
import { conditionOfCode } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { readNotam } from '@turboprop/weather';
import { describe, expect, it } from 'vitest';
import {
  betterRunway,
  runwayToday,
  setClimb,
  setConditions,
  setCruise,
  setRunway,
  setSurface,
  unconfirmedValues,
} from '../index.ts';
import { airport, hoursOn, metar, navdata, pilotWith, START } from './pilot.ts';

const performance = createPerformance(await bundledCycle.performance('A'));
const runway = (icao, ident) => navdata.airport(icao).runways.find((each) => each.ident === ident);

const notam = (text, place = 'KTEB') =>
  readNotam(`A0001/27 NOTAMN A) ${place} B) 2701060000 C) 2701070000 E) ${text}`).data;

/** Teterboro's runway 24 to Boston, with one METAR, and perhaps a TAF and notices. */
function leaving({
  weather = '10SM CLR',
  wind = '23008KT',
  temps = '02/01',
  taf,
  notices = [],
  hours = 0,
}) {
  const reports = [metar('KTEB', START, `${wind} ${weather} ${temps} A2992`)];
  if (taf) reports.push({ ...metar('KTEB', START, `0612/0712 23008KT ${taf}`), kind: 'TAF' });
  return pilotWith('KTEB', 'KBOS', hoursOn(hours))
    .edit(setRunway('departure', runway('KTEB', '24')))
    .fetch({ reports, notams: notices.map((text) => notam(text)) });
}
const today = (pilot) => runwayToday(pilot.plan, 'departure');
const flags = (pilot) =>
  [...today(pilot).noticeFlags, ...today(pilot).weatherFlags]
    .filter(({ code }) => code !== 'antiIce')
    .map(({ level, code }) => `${level} ${code}`);

describe('the surface', () => {
  const [DRY, WET, SNOW] = [{ surface: 'dry' }, { surface: 'wet' }, { surface: 'contaminated' }];
  const NEEDED = ['danger surfaceNeeded'];
  const DOUBT = ['caution surfaceDoubt'];

  it.each([
    ['a clear day', {}, DRY, []],
    ['rain', { weather: '5SM -RA OVC030' }, WET, []],
    ['snow with no code', { weather: '1SM +SN FZRA' }, SNOW, NEEDED],
    ['a FICON', { notices: ['RWY 06 FICON 3/1/3 100 PCT ICE'] }, conditionOfCode(1), []],
    ['another runway’s FICON', { notices: ['RWY 01 FICON 1/1/1 100 PCT ICE'] }, DRY, []],
    ['a FICON with no code', { notices: ['RWY 24 FICON 2IN DRY SN'] }, SNOW, NEEDED],
    [
      'snow on a coded runway',
      { weather: '1SM SN', notices: ['RWY 24 FICON 3/3/3 DRY SN'] },
      conditionOfCode(3),
      DOUBT,
    ],
    [
      'snow since a dry report',
      { weather: '1SM SN', notices: ['RWY 24 FICON 6/6/6 DRY'] },
      SNOW,
      NEEDED,
    ],
    [
      'rain since a dry report',
      { weather: '5SM RA', notices: ['RWY 24 FICON 6/6/6 DRY'] },
      WET,
      [],
    ],
    ['a closure by snow', { temps: 'M02/M04 R/SNOCLO' }, SNOW, ['danger runwayClosed', ...NEEDED]],
    ['rain forecast for the time', { hours: 5, taf: 'P6SM SKC TEMPO 0616/0620 -RA' }, WET, []],
    [
      'snow forecast for the time',
      { hours: 5, taf: 'P6SM SKC FM061600 23008KT 1SM SN' },
      SNOW,
      NEEDED,
    ],
    ['snow forecast for later', { hours: 2, taf: 'P6SM SKC FM061600 23008KT 1SM SN' }, DRY, []],
    [
      'snow that has just stopped',
      { hours: 1.5, weather: '1SM SN', taf: 'P6SM SKC' },
      SNOW,
      NEEDED,
    ],
    ['snow some hours before', { hours: 5, taf: '1SM SN FM061500 23008KT P6SM SKC' }, DRY, DOUBT],
    ['snow, and no forecast', { hours: 9, weather: '1SM SN' }, SNOW, NEEDED],
  ])('follows %s', (_, briefing, condition, raised) => {
    const pilot = leaving(briefing);
    expect([today(pilot).condition, flags(pilot)]).toEqual([condition, raised]);
  });

  it('is the pilot’s to say, with amber where that denies the reports', () => {
    const pilot = leaving({ weather: '1SM +SN' }).edit(setSurface('departure', conditionOfCode(5)));
    expect([today(pilot).condition, flags(pilot)]).toEqual([conditionOfCode(5), []]);
    expect(flags(pilot.edit(setSurface('departure', DRY)))).toEqual(['caution typedOverReport']);
  });

  it('must be confirmed when a newer report comes', () => {
    const pilot = leaving({}).edit(setSurface('departure', DRY));
    pilot.fetch({ notams: [notam('RWY 24 FICON 1/1/1 100 PCT ICE')] });
    expect(unconfirmedValues(pilot.plan).map(({ name }) => name)).toEqual(['departure.condition']);
  });

  it('follows a METAR that the conditions were filled from', () => {
    const conditions = { windDirDeg: 0, windKt: 0, oatC: -2, altimeterInHg: 29.92 };
    const pilot = pilotWith('KTEB', 'KBOS').edit(setConditions('departure', conditions));
    expect(today(pilot).conditionSource).toBe('Assumed: there is no report');
    pilot.edit(
      setConditions('departure', { ...conditions, metar: 'KTEB 061151Z 00000KT SN M02/M03' }),
    );
    expect(flags(pilot)).toEqual(NEEDED);
  });

  it('is judged at an alternate too', () => {
    const pilot = pilotWith('KTEB', 'KBOS').edit(airport('alternate', 'KBED'));
    pilot.fetch({ notams: [notam('AD AP CLSD', 'KBED')] });
    expect(runwayToday(pilot.plan, 'alternate').closed).toBe(true);
    expect(runwayToday(pilot.plan, 'arrival').closed).toBe(false);
  });
});

it('is amber in cold moisture until the anti-ice is on', () => {
  const pilot = leaving({ weather: '3SM BR OVC008' });
  expect(today(pilot).weatherFlags).toMatchObject([{ level: 'caution', code: 'antiIce' }]);
  expect(today(pilot).sky).toMatchObject({ category: 'IFR', ceilingFt: 800 });
  expect(today(pilot.edit(setCruise({ antiIce: true }))).weatherFlags).toEqual([]);
});

describe('the distance available', () => {
  const notices = ['RWY 24 DECLARED DIST: TORA 3000FT TODA 3000FT ASDA 2900FT LDA 2400FT'];

  it('is the declared one, with its notice named', () => {
    const pilot = leaving({ notices });
    expect(today(pilot)).toMatchObject({ availableFt: 2900, lengthSource: 'NOTAM A0001/27' });
    expect(flags(pilot)).toEqual(['caution runwayLimited']);
  });

  it.each([
    [2500, 2500],
    [5000, 2900],
  ])('is the lesser of that and the pilot’s %i ft', (lengthFt, availableFt) => {
    const pilot = leaving({ notices }).edit(
      setRunway('departure', { ...runway('KTEB', '24'), lengthFt }),
    );
    expect(today(pilot).availableFt).toBe(availableFt);
  });

  it('is the database’s once the notice has ended', () => {
    expect(today(leaving({ notices, hours: 14 })).availableFt).toBe(runway('KTEB', '24').lengthFt);
  });
});

describe('the best runway end', () => {
  const offer = (briefing) => betterRunway(leaving(briefing).plan, 'departure', { performance });

  it.each([
    ['the chosen end is into wind', { wind: '23015KT' }, undefined],
    ['the wind is behind it', { wind: '05008KT' }, '06'],
    ['the wind is across it', { wind: '35020KT' }, '01'],
    ['the wind is calm', { wind: '00000KT' }, undefined],
    ['the wind is variable', { wind: 'VRB06KT' }, undefined],
    ['it is closed', { notices: ['RWY 06/24 CLSD'] }, '19'],
    ['it is shortened', { notices: ['RWY 24 TORA 2000FT'] }, '19'],
    ['it is icy', { notices: ['RWY 24 FICON 1/1/1 ICE'] }, '19'],
    ['the end into wind is closed', { wind: '35020KT', notices: ['RWY 01 CLSD TO DEP'] }, '06'],
    ['the airport is closed', { notices: ['AD AP CLSD'] }, undefined],
    ['the weather is not known', { wind: '05008KT', hours: 6 }, undefined],
  ])('where %s', (_, briefing, ident) => expect(offer(briefing)?.runway.ident).toBe(ident));

  describe('with climbs that are remembered', () => {
    const MAST = { obstacles: [{ heightFt: 2000, distanceFt: 1000 }] };
    const STEEP = {
      gradient: { ftPerNm: 1500, toAltitudeFt: 3000, engines: 'one' },
      obstacles: [],
    };
    const FENCE = { obstacles: [{ heightFt: 10, distanceFt: 1000 }] };
    const offered = (wind, climbs, own = undefined) =>
      betterRunway(leaving({ wind }).edit(setClimb(own)).plan, 'departure', {
        performance,
        climbs,
      });

    it.each([MAST, STEEP])('passes over an end whose climb cannot be flown', (climb) => {
      expect(offered('05008KT', { 'KTEB/06': FENCE }).runway.ident).toBe('06');
      expect(offered('05008KT', { 'KTEB/06': climb }).runway.ident).toBe('01');
    });

    it('leaves an obstructed end for one that is known to be clear', () => {
      const { runway: best, reason } = offered('00000KT', { 'KTEB/06': FENCE }, MAST);
      expect(best.ident).toBe('06');
      expect(reason).toMatch(/Runway 24 needs a steeper climb/);
    });

    it('leaves it for an end that is not assessed only for the wind, and says so', () => {
      expect(offered('00000KT', {}, MAST)).toBeUndefined();
      expect(offered('05008KT', {}, MAST).reason).toMatch(/obstacle clearance is not assessed/);
    });
  });

  it('says why, and offers no other once it is taken', () => {
    const pilot = leaving({ wind: '05008KT' });
    const { runway: best, reason } = betterRunway(pilot.plan, 'departure', { performance });
    expect(reason).toMatch(/7.kt of headwind\. Runway 24 has 8.kt of tailwind\.$/);
    pilot.edit(setRunway('departure', best));
    expect(betterRunway(pilot.plan, 'departure', { performance })).toBeUndefined();
  });
});

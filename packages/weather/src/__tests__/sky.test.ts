import { describe, expect, it } from 'vitest';
import { readMetar } from '../metar.ts';
import { flightCategory } from '../sky.ts';
import { metarRunway } from '../surface.ts';
import { tafLines } from '../taf-periods.ts';
import { readTaf, tafSkyAt, tafWindsAt } from '../taf.ts';

const NOW = new Date('2027-01-06T12:00:00Z');
const metar = (groups, end = '01/M01 A2992') =>
  readMetar(`KTEB 061151Z 27010KT ${groups} ${end}`, NOW).data;

describe('ceiling and category', () => {
  it.each([
    ['10SM FEW020 SCT030', 'none', 'VFR'],
    ['CAVOK', 'none', 'VFR'],
    ['10SM SCT008 BKN031 OVC050', 3100, 'VFR'],
    ['10SM BKN030CB', 3000, 'MVFR'],
    ['5SM CLR', 'none', 'MVFR'],
    ['8000 NSC', 'none', 'MVFR'],
    ['3SM OVC010', 1000, 'MVFR'],
    ['2 1/2SM BR OVC020', 2000, 'IFR'],
    ['9999 BKN009///', 900, 'IFR'],
    ['1600 BKN005', 500, 'IFR'],
    ['3/4SM CLR', 'none', 'LIFR'],
    ['10SM OVC000', 0, 'LIFR'],
    ['M1/4SM FG VV001', 100, 'LIFR'],
    ['0200 FG VV///', null, 'LIFR'],
    ['9999 BKN///', null, null],
    ['10SM', null, null],
    ['OVC040', 4000, null],
  ])('%s has ceiling %s and is %s', (groups, ceilingFt, category) => {
    expect(metar(groups)).toMatchObject({ ceilingFt, category });
  });

  it('leaves out the trend and the remarks', () => {
    const report = metar('9999 FEW040', '01/M01 Q1013 TEMPO 0500 +SN BKN002 RMK SNB05');
    expect(report).toMatchObject({ category: 'VFR', weather: [] });
  });
});

describe('the surface under a METAR', () => {
  it.each([
    ['+SN FZRA', 'contaminated'],
    ['-SN', 'contaminated'],
    ['-FZDZ', 'contaminated'],
    ['FZ RA', 'contaminated'],
    ['-RAPL', 'contaminated'],
    ['SHGS', 'contaminated'],
    ['+TSRAGR', 'contaminated'],
    ['BLSN', 'contaminated'],
    ['UP', 'contaminated'],
    ['RESN', 'contaminated'],
    ['R24/451293', 'contaminated'],
    ['R06/790192', 'contaminated'],
    ['R88/291060', 'contaminated'],
    ['-RA', 'wet'],
    ['DZ BR', 'wet'],
    ['+TSRA', 'wet'],
    ['-SHRA FZFG', 'wet'],
    ['R24/290155', 'wet'],
    ['R24/410155', 'wet'],
    ['FZFG', 'dry'],
    ['VCSH', 'dry'],
    ['VCBLSN', 'dry'],
    ['TS', 'dry'],
    ['R24/CLRD70', 'dry'],
    ['R01/451293', 'dry'],
    ['R24/1200FT', 'dry'],
  ])('%s leaves runway 24 %s', (groups, surface) => {
    expect(metarRunway(metar(`5SM ${groups} OVC020`), '24').condition).toEqual({ surface });
  });

  it.each(['R/SNOCLO', 'SNOCLO', 'R88/SNOCLO', 'R06/SNOCLO', 'R24///99//', 'NOSIG R/SNOCLO'])(
    '%s closes it',
    (group) => {
      const { closed } = metarRunway(metar('9999 OVC020', `M02/M04 Q1013 ${group}`), '24');
      expect(closed).toMatchObject({ level: 'danger', code: 'runwayClosed' });
    },
  );

  it.each([
    ['3SM BR OVC030', '05/04', true],
    ['3SM -RA OVC030', '06/04', false],
    ['10SM OVC012', 'M10/M12', true],
    ['10SM OVC050', 'M10/M12', false],
    ['10SM VCSH HZ SCT010', '00/M02', false],
  ])('%s at %s needs anti-ice: %s', (groups, temps, needed) => {
    expect(metarRunway(metar(groups, `${temps} A2992`)).antiIce?.level).toBe(
      needed ? 'caution' : undefined,
    );
  });
});

describe('a group split by a space', () => {
  const groups = '27010G25KT 240V300 2SM FZRA BKN008 M05/M08 A2992';
  const figures = (text) => ({ ...readMetar(`KTEB 061151Z ${text}`, NOW).data, raw: '' });

  it('is read whole, wherever the space falls', () => {
    for (let at = 1; at < groups.length; at++) {
      const split = `${groups.slice(0, at)} ${groups.slice(at)}`;
      if (split.includes(' M 05')) continue;
      expect([split, figures(split)]).toEqual([split, figures(groups)]);
    }
  });

  it.each(['27010KT G25KT', '27010KT G25', '27010 G 25KT', '27010KT GUSTS 25'])(
    '%s keeps its gust, in a TAF too',
    (wind) => {
      expect(figures(wind)).toMatchObject({ windKt: 10, gustKt: 25 });
      const taf = readTaf(`TAF KTEB 061120Z 0612/0712 ${wind} P6SM SKC`, NOW).data;
      expect(tafWindsAt(taf, NOW)).toEqual([{ windDirDeg: 270, windKt: 10, gustKt: 25 }]);
    },
  );

  it('leaves the temperature after a lone M to the remarks, or unknown', () => {
    expect(figures('27010KT 10SM M 05/M08 A2992').tempC).toBeNull();
    expect(figures('27010KT 10SM M 05/M08 A2992 RMK T10501080').tempC).toBe(-5);
    expect(figures('27010KT 10SM M 05/M08 A2992 RMK T00501080').tempC).toBe(5);
  });
});

describe('a TAF', () => {
  const lines = [
    'TAF EDDM 061100Z 0612/0718 27010KT 9999 -RA BKN035',
    'PROB30 TEMPO 0613/0615 2000 SN',
    'BECMG 0616/0618 BKN008',
    'BECMG 0620/0622 NSW SCT020',
    'FM070600 09005KT CAVOK',
    'RMK NXT FCST BY 061800Z',
  ];
  const taf = readTaf(lines.join(' '), NOW).data;

  it('has one change to a line', () => expect(tafLines(taf.raw)).toEqual(lines));

  it.each([
    ['06T12', '-RA', 3500, 'VFR'],
    ['06T14', '-RA SN', 3500, 'IFR'],
    ['06T17', '-RA', 800, 'IFR'],
    ['06T21', '-RA', 800, 'IFR'],
    ['06T22', '', 'none', 'VFR'],
    ['07T07', '', 'none', 'VFR'],
  ])('at %s gives the worst of its groups', (time, weather, ceilingFt, category) => {
    const sky = tafSkyAt(taf, new Date(`2027-01-${time}:00Z`));
    expect(sky.weather.map(({ text }) => text).join(' ')).toBe(weather);
    expect([sky.ceilingFt, flightCategory(sky)]).toEqual([ceilingFt, category]);
  });

  it('says nothing of a time that it does not cover', () => {
    expect(tafSkyAt(taf, new Date('2027-01-07T18:00Z'))).toBeUndefined();
  });
});

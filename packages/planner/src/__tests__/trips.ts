import { bundledCycle } from '@turboprop/bundled-data';
import { dataOf, DEFAULT_CRUISE_OPTIONS, STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { buildAirField, rankAltitudes, surveyRoute } from '../index.ts';

export const NOW = new Date('2027-01-06T12:00:00Z');
export const navdata = await bundledCycle.navdata();
export const terrain = await bundledCycle.terrain();
const DATA = {
  A: await bundledCycle.performance('A'),
  B: await bundledCycle.performance('B'),
};
export const AIRCRAFT = { A: createPerformance(DATA.A), B: createPerformance(DATA.B) };

const field = (code) => ({ ...navdata.airport(code), name: code });

export const wind = (altitudeFt, windDirDeg, windKt, tempC?) => ({
  altitudeFt,
  windDirDeg,
  windKt,
  tempC,
});

/** `levels` are typed winds, `columns` a forecast; the rest overrides the trip. */
export function tripOf(
  from,
  to,
  { waypoints = [], levels, columns, cruise, ...rest } = {} as never,
) {
  const survey = dataOf(surveyRoute(field(from), waypoints, field(to), terrain, NOW));
  return {
    survey,
    air: buildAirField(
      survey.route,
      columns
        ? { kind: 'forecast', columns, departsAt: NOW }
        : { kind: 'typed', levels: levels ?? [] },
    ),
    performance: AIRCRAFT.A,
    zeroFuelWeightLb: 11_000,
    fuelLb: 3000,
    taxiFuelLb: 100,
    cruise: { ...DEFAULT_CRUISE_OPTIONS, ...cruise },
    rvsmApproved: false,
    units: STORED_UNITS,
    ...rest,
  };
}

export const rank = (trip) => dataOf(rankAltitudes(trip));
export const levelOf = (ranking, ft) => ranking.options.find((each) => each.altitudeFt === ft);
export const altitudesOf = (levels) => levels.map((level) => level.altitudeFt);

/** Variant A with one of its tables changed, as an import would. */
export function withTable(
  kind,
  selectors,
  change,
  source = { kind: 'imported', name: 'My manual', revision: '4' },
) {
  const table = change(AIRCRAFT.A.chart(kind, selectors).table);
  return createPerformance(DATA.A, { tables: [{ ...table, source }] } as never);
}

/** A table over new axes, filled from a function of the conditions. */
export function regrid(table, axes, valuesAt) {
  const points = axes.reduce(
    (partial, { name, values }) =>
      partial.flatMap((point) => values.map((value) => ({ ...point, [name]: value }))),
    [{}],
  );
  return {
    ...table,
    axes: axes.map((axis) => ({ unit: '', ...axis })),
    data: points.flatMap((point) =>
      table.outputs.map(({ name }) => valuesAt(point)?.[name] ?? null),
    ),
  };
}

import { randomUUID } from 'node:crypto';
import { bundledCycle } from '@turboprop/bundled-data';
import { createAircraft } from '@turboprop/calculators';
import { EMPTY_LOAD } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { newPlan } from '../index.ts';

export const unavailable = (reason = 'The feed answered 503') => ({
  status: 'unavailable',
  reason,
});

/** KTEB to KBOS at FL210, leaving at `at`, with every item of its briefing fetched then. */
export async function plannedTrip(at = '2027-01-06T12:00:00.000Z') {
  const navdata = await bundledCycle.navdata();
  const fetched = (items) => ({ status: 'fetched', fetchedAt: at, items });
  const end = (code, ident, flaps) => {
    const airport = navdata.airport(code);
    return {
      airport,
      runway: airport.runways.find((each) => each.ident === ident),
      flaps,
    };
  };
  const [departure, arrival] = [end('KTEB', '24', 'approach'), end('KBOS', '22L', 'down')];
  const aircraft = createAircraft(
    {
      name: 'Test aircraft',
      registration: 'N350TP',
      variant: 'A',
      emptyWeightLb: 9800,
      emptyArmIn: 198,
      updatedAt: at,
    },
    randomUUID,
  );
  const seats = aircraft.seats
    .slice(0, 4)
    .map(({ seatId, armIn }) => ({ seatId, armIn, weightLb: 190 }));
  const metar = (station, body) => ({
    station,
    kind: 'METAR',
    raw: `${station} ${at.slice(8, 16).replace(/\D/g, '')}Z ${body}`,
    observedAt: at,
  });
  const text = 'TWY A BTN TWY B AND TWY C CLSD';
  const plan = {
    ...newPlan({
      id: randomUUID(),
      aircraft,
      load: { ...EMPTY_LOAD, seats, fuelLb: 2400, taxiFuelLb: 100 },
      now: new Date(at),
    }),
    status: 'planned',
    departure,
    arrival,
    waypoints: [{ name: 'HFD', lat: 41.64, lon: -72.55 }],
    etd: at,
    fetched: {
      sample: false,
      reports: fetched([
        metar('KTEB', '25012G20KT 10SM FEW250 08/M03 A3012'),
        metar('KBOS', '20009KT 10SM BKN060 05/M02 A2998'),
      ]),
      notams: fetched([
        {
          id: '01/042',
          location: 'KBOS',
          text,
          raw: `!BOS 01/042 BOS ${text}`,
          validFrom: at,
          validTo: null,
          end: 'permanent',
          schedule: null,
        },
      ]),
      winds: fetched([
        {
          lat: 41.6,
          lon: -72.5,
          reachNm: 200,
          validAt: at,
          levels: [
            { altitudeFt: 3000, windDirDeg: 250, windKt: 20, tempC: 2 },
            { altitudeFt: 24_000, windDirDeg: 270, windKt: 65, tempC: -36 },
          ],
        },
      ]),
      frequencies: fetched(
        [departure, arrival].flatMap(({ airport }) =>
          airport.frequencies.map((each) => ({ ...each, airportIcao: airport.icao })),
        ),
      ),
    },
    choice: { altitudeFt: 21_000, steps: [] },
  };
  const context = {
    performance: createPerformance(await bundledCycle.performance('A')),
    terrain: await bundledCycle.terrain(),
    flightLogs: [],
  };
  return { plan, context, fetched };
}

import { fetched, type Flight } from '../feeds/source.ts';
import { Router } from 'express';
import { bundledCycle } from '@turboprop/bundled-data';
import {
  airportsOf,
  briefingRequestSchema,
  briefingRouteSchema,
  idSchema,
  type Briefing,
  type BriefingRoute,
} from '@turboprop/domain';
import { routeStations } from '../feeds/stations.ts';
import { createThreadedWeather } from '../feeds/threads.ts';
import { checked, notFound } from '../http.ts';
import { sessionOf } from '../middleware/require-session.ts';
import type { Services } from '../services.ts';
import { createSampleWeather } from '../stand-ins/sample-weather.ts';

export function createWeatherRouter(services: Services): Router {
  const { db, now } = services;
  const feeds = createThreadedWeather(services);
  const samples = createSampleWeather(now);
  // Left to the first briefing, opening the airports would hold up every other request.
  void bundledCycle.navdata().then((navdata) => navdata.airportsNear({ lat: 0, lon: 0 }, 0));

  async function storedRoute(userId: string, planId: string): Promise<BriefingRoute> {
    const plan = await db.records.find(userId, 'plan', planId);
    if (!plan) throw notFound();
    return checked(briefingRouteSchema, plan.data);
  }

  function frequencies({ route, navdata }: Flight): Briefing['frequencies'] {
    const codes = new Set(airportsOf(route).map(({ icao }) => icao));
    const items = [...codes].flatMap((airportIcao) =>
      (navdata.airport(airportIcao)?.frequencies ?? []).map((each) => ({ ...each, airportIcao })),
    );
    return fetched(items, now());
  }

  return Router().post('/plans/:id/weather', async (req, res) => {
    const id = checked(idSchema, req.params.id);
    const { items, sample, ...request } = checked(briefingRequestSchema, req.body ?? {});
    const route = request.route ?? (await storedRoute(sessionOf(res).user.id, id));
    const navdata = await bundledCycle.navdata();
    const flight = { route, navdata, stations: routeStations(route, navdata) };
    const source = { ...(sample ? samples : feeds), frequencies };
    const entries = await Promise.all(
      [...new Set(items)].map(async (item) => [item, await source[item](flight)]),
    );
    res.json({ sample, ...Object.fromEntries(entries) });
  });
}

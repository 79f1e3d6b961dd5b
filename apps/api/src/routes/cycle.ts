import { Router } from 'express';
import { HttpError } from '../http.ts';
import { cyclePublisher } from '../published-cycle.ts';
import type { Services } from '../services.ts';

export function createCycleRouter({ config, log }: Services): Router {
  const publisher = cyclePublisher(config.CYCLE_FILE);
  const published = () =>
    publisher().catch((err: unknown) => {
      log.error({ err }, 'The database cycle cannot be read');
      throw new HttpError(503, 'The server has no database cycle to offer at the moment.');
    });

  return Router()
    .get('/db/cycle', async (_req, res) => {
      res.json((await published()).manifest);
    })
    .get('/db/download', async (req, res) => {
      const { body, gzipped } = await published();
      res.type('json').vary('Accept-Encoding');
      if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(gzipped);
      else res.send(body);
    });
}

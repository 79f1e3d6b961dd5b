import { readFile, stat } from 'node:fs/promises';
import { invalid, ok, type Result } from '@turboprop/domain';
import type { RequestSources } from '@turboprop/planner';
import {
  answerWithRoute,
  MAX_ROUTE_FILE_BYTES,
  ROUTE_FILE_TOO_LARGE,
  type FlightAnswerer,
} from '@turboprop/route';
import { answerJsonLines } from './json-lines.ts';

async function readRouteBytes(path: string): Promise<Result<Uint8Array>> {
  try {
    const file = await stat(path);
    if (!file.isFile()) return invalid(`${path} is not a file.`);
    return file.size > MAX_ROUTE_FILE_BYTES
      ? invalid(ROUTE_FILE_TOO_LARGE)
      : ok(await readFile(path));
  } catch (error) {
    return invalid((error as Error).message);
  }
}

/** Answers lines of requests that may give their route as text or as a file. */
export const answerFlightLines = (sources: RequestSources, answer: FlightAnswerer): Promise<void> =>
  answerJsonLines((request) =>
    answerWithRoute(request, { ...sources, readFile: readRouteBytes }, answer),
  );

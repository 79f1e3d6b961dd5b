import { Command } from 'commander';
import { aircraftOption, tablesOption, type PerformanceOptions } from '../performance.ts';

export const rankCommand = new Command('rank')
  .description('rank cruise altitudes: one JSON request per input line, one result per output line')
  .addOption(tablesOption)
  .addOption(aircraftOption)
  .addHelpText(
    'after',
    `
Example:
  echo '{"variant":"A","from":"KTEB","to":"KBOS","zeroFuelWeightLb":11000,"fuelLb":2500,"taxiFuelLb":100}' | turboprop rank

docs/cruise-altitude.md lists the fields of a request and of its result.`,
  )
  .action(async (options: PerformanceOptions) => {
    const [{ openSources }, { answerRanking }, { answerFlightLines }] = await Promise.all([
      import('../request-sources.ts'),
      import('@turboprop/planner'),
      import('../flight-requests.ts'),
    ]);
    const sources = await openSources(options);
    await answerFlightLines(sources, (request) => answerRanking(request, sources));
  });

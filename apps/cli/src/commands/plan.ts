import { randomUUID } from 'node:crypto';
import { Command } from 'commander';
import { aircraftOption, tablesOption, type PerformanceOptions } from '../performance.ts';

export const planCommand = new Command('plan')
  .description('plan whole flights: one JSON request per input line, one result per output line')
  .addOption(tablesOption)
  .addOption(aircraftOption)
  .addHelpText(
    'after',
    `
Example:
  echo '{"variant":"A","from":"KTEB","fromRunway":"24","to":"KBOS","toRunway":"22L","zeroFuelWeightLb":11000,"zeroFuelCgIn":198,"fuelLb":2500,"briefing":"KTEB 061151Z 24012KT 10SM 08/M03 A3012","now":"2027-01-06T12:00Z"}' | turboprop plan

docs/command-line.md lists the fields of a request and of its result.`,
  )
  .action(async (options: PerformanceOptions) => {
    const [{ openSources }, { answerPlan }, { answerFlightLines }] = await Promise.all([
      import('../request-sources.ts'),
      import('@turboprop/report'),
      import('../flight-requests.ts'),
    ]);
    const sources = { ...(await openSources(options)), newId: randomUUID };
    await answerFlightLines(sources, (request, skipped) =>
      answerPlan(request, { ...sources, skipped }),
    );
  });

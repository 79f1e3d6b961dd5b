import { Command } from 'commander';
import { answerJsonLines } from '../json-lines.ts';
import {
  aircraftOption,
  openPerformance,
  tablesOption,
  type PerformanceOptions,
} from '../performance.ts';

export const calcCommand = new Command('calc')
  .description('run calculators: one JSON request per input line, one result per output line')
  .addOption(tablesOption)
  .addOption(aircraftOption)
  .addHelpText(
    'after',
    `
Example:
  echo '{"kind":"stall","variant":"B","inputs":{"weightLb":11000,"flaps":"up"}}' | turboprop calc

docs/calculators.md lists each kind with its inputs and outputs.`,
  )
  .action(async (options: PerformanceOptions) => {
    const { answerRequest } = await import('@turboprop/calculators');
    const performanceOf = await openPerformance(options);
    await answerJsonLines((request) => answerRequest(request, performanceOf));
  });

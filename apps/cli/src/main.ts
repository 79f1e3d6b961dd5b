import { Command } from 'commander';
import { airportCommand } from './commands/airport.ts';
import { calcCommand } from './commands/calc.ts';
import { cycleCommand } from './commands/cycle.ts';
import { decodeCommand } from './commands/decode.ts';
import { planCommand } from './commands/plan.ts';
import { rankCommand } from './commands/rank.ts';
import { serveCommand } from './commands/serve.ts';
import { tablesCommand } from './commands/tables.ts';

const program = new Command('turboprop').description(
  'Turboprop Planner on the command line. For education only.',
);

program.addCommand(airportCommand);
program.addCommand(calcCommand);
program.addCommand(cycleCommand);
program.addCommand(decodeCommand);
program.addCommand(planCommand);
program.addCommand(rankCommand);
program.addCommand(serveCommand);
program.addCommand(tablesCommand);

// When a reader such as `head` has had enough, end as other commands do on SIGPIPE.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit(141);
});

await program.parseAsync();

import { Command } from 'commander';

const program = new Command('turboprop').description(
  'Turboprop Planner on the command line. For education only.',
);

await program.parseAsync();

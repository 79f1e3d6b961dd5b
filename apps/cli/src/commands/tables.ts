import type { Result } from '@turboprop/domain';
import type { Chosen, Contents, CsvLayout } from '@turboprop/tables/own';
import { Command, Option } from 'commander';

const withSelectors = (command: Command): Command =>
  command
    .option('--flaps <flaps>', 'up, approach or down')
    .option('--mode <mode>', 'for cruise: normal, max, range or singleEngine')
    .option('--rating <rating>', 'for torque: takeoff, climb or cruise')
    .option('--anti-ice [state]', 'on or off');

function orExit<T>(command: Command, result: Result<T>, prefix = ''): T {
  if (!result.success) command.error(prefix + result.error.message);
  return result.data;
}

interface ExportOptions extends Chosen {
  layout: CsvLayout;
  template?: boolean;
}

const exportCommand: Command = withSelectors(new Command('export'))
  .description('print a modelled table, or an empty template, as CSV')
  .argument('<kind>', 'such as takeoff, cruise or envelope; a wrong one lists them all')
  .requiredOption('--variant <variant>', 'A or B')
  .addOption(
    new Option('--layout <layout>', 'one row per point, or one axis across the top')
      .choices(['rows', 'grid'])
      .default('rows'),
  )
  .option('--template', 'leave the cells empty')
  .action(async (kind: string, { layout, template, ...chosen }: ExportOptions) => {
    const { exportTable, gridOf, identify, templateOf } = await import('@turboprop/tables/own');
    const { loadBundledPerformance } = await import('@turboprop/bundled-data');
    const flaps = kind.startsWith('landing') ? 'down' : 'up';
    const usual = { flaps, mode: 'normal', rating: 'takeoff', antiIce: false };
    const identity = orExit(exportCommand, identify({ ...usual, ...chosen, kind }));
    const { airframe, tables } = await loadBundledPerformance(identity.variant);
    const grid = template
      ? templateOf(identity.kind, airframe)
      : gridOf({ ...airframe, tables }, identity)!;
    process.stdout.write(exportTable(identity, grid, { layout }));
  });

const checkCommand: Command = withSelectors(new Command('check'))
  .description('print a CSV file as the normalised table in JSON, and likely errors to stderr')
  .argument('<file>', 'the CSV file')
  .option('--kind <kind>', 'the table, if the file does not say')
  .option('--variant <variant>', 'A or B, if the file does not say')
  .action(async (path: string, chosen: Chosen) => {
    const { isPart, withGrid } = await import('@turboprop/tables/own');
    const { checkTableFile } = await import('../table-files.ts');
    const checked = await checkTableFile(path, chosen);
    const { file, grid, findings } = orExit(checkCommand, checked, `${path}: `);
    const { kind, variant, manual = { name: 'Own tables', revision: '' } } = file;
    const set: Contents = withGrid({ ...manual, variant, tables: [] }, file, grid);
    for (const { message } of findings) console.error(message);
    console.log(
      JSON.stringify(isPart(kind) ? { variant, kind, [kind]: set[kind] } : set.tables[0]),
    );
  });

export const tablesCommand = new Command('tables')
  .description('export a table as CSV, or check one typed from a flight manual')
  .addCommand(exportCommand)
  .addCommand(checkCommand);

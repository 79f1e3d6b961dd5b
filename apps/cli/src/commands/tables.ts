import { basename } from 'node:path';
import type { Result, UnitPrefs } from '@turboprop/domain';
import type { Answers, Chosen, Contents, CsvLayout, Sheet } from '@turboprop/tables/own';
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

const collect = (value: string, earlier: string[] = []) => [...earlier, value];

interface ReadOptions extends Chosen {
  say?: string[];
}

const withAnswers = (command: Command): Command =>
  withSelectors(command).option(
    '--say <line>',
    'what the file leaves unsaid, as in "Column C: OAT (F)" or "Weight (lb): 12500"; repeat it for more',
    collect,
  );

const answersOf = (lines: string[] = []): Answers =>
  Object.fromEntries(lines.map((line) => [line.split(':')[0], line.split(':').slice(1).join(':')]));

const checkCommand: Command = withAnswers(new Command('check'))
  .description('print each table of a file as a line of JSON, and likely errors to stderr')
  .argument('<file>', 'a CSV file or an .xlsx workbook')
  .option('--kind <kind>', 'the table, if the file does not say')
  .option('--variant <variant>', 'A or B, if the file does not say')
  .option('--sheet <name>', 'read only this sheet; repeat it for more', collect)
  .action(async (path: string, { say, sheet, ...chosen }: ReadOptions & { sheet?: string[] }) => {
    const { isPart, withGrid } = await import('@turboprop/tables/own');
    const { checkTableFile } = await import('../table-files.ts');
    const checked = await checkTableFile(path, { chosen, answers: answersOf(say), only: sheet });
    for (const { file, grid, findings } of orExit(checkCommand, checked, `${path}: `)) {
      const { kind, variant, manual = { name: 'Own tables', revision: '' } } = file;
      const set: Contents = withGrid({ ...manual, variant, tables: [] }, file, grid);
      for (const { message } of findings) console.error(message);
      console.log(
        JSON.stringify(isPart(kind) ? { variant, kind, [kind]: set[kind] } : set.tables[0]),
      );
    }
  });

const graphCommand: Command = withAnswers(new Command('graph'))
  .description("print a graph's panels as one table in CSV, and likely errors to stderr")
  .argument(
    '<panels...>',
    'a CSV file for each panel from left to right, or a workbook with a sheet for each',
  )
  .requiredOption('--kind <kind>', 'the table, such as landing')
  .requiredOption('--variant <variant>', 'A or B')
  .option('--source <name>', "the manual's name")
  .option('--metric', 'the panels are in kg and m')
  .option(
    '--reference <lb>',
    "the weight panel's reference line, if it is not the greatest weight",
    Number,
  )
  .action(
    async (
      paths: string[],
      options: ReadOptions & { source?: string; metric?: boolean; reference?: number },
    ) => {
      const { say, source = 'Own tables', metric, reference, ...chosen } = options;
      const own = await import('@turboprop/tables/own');
      const { STORED_UNITS } = await import('@turboprop/domain');
      const { loadBundledPerformance } = await import('@turboprop/bundled-data');
      const { readSheets } = await import('../table-files.ts');
      const identity = orExit(graphCommand, own.identify(chosen));
      const sheets: Sheet[] = [];
      for (const path of paths) {
        const read = orExit(graphCommand, await readSheets(path), `${path}: `);
        sheets.push(...read.map((sheet) => ({ name: basename(path), ...sheet })));
      }
      const assumed: UnitPrefs = metric
        ? { ...STORED_UNITS, weight: 'kg', length: 'm' }
        : STORED_UNITS;
      const weightPanel = sheets.findIndex(
        (sheet, index) => index > 0 && own.guessRole(sheet) === 'weightLb',
      );
      const choices = {
        [weightPanel]: { reference },
      };
      const modelled = await loadBundledPerformance(identity.variant);
      const graph = own.readGraph(sheets, identity, modelled.airframe, {
        assumed,
        answers: answersOf(say),
        choices,
      });
      const table = orExit(graphCommand, own.tableOfGraph(orExit(graphCommand, graph)));
      for (const { message } of own.reviewTable(identity, table, modelled).findings)
        console.error(message);
      const { kind, variant, selectors } = identity;
      process.stdout.write(
        own.exportTable({ kind, variant, selectors }, table.grid, {
          layout: 'grid',
          set: { name: source, revision: '' },
        }),
      );
    },
  );

export const tablesCommand = new Command('tables')
  .description(
    "export a table as CSV, check one typed from a flight manual, or read a manual's graph",
  )
  .addCommand(exportCommand)
  .addCommand(checkCommand)
  .addCommand(graphCommand);

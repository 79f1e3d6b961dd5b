import { Command } from 'commander';
import type { CycleBuildOptions } from '../cycle-build.ts';
import { wholeNumber } from '../whole-number.ts';

const build = new Command('build')
  .description('build a database cycle from its source files')
  .requiredOption('--ourairports <folder>', 'the folder of OurAirports CSV files')
  .option('--nasr <file>', 'FAA NASR airports as JSON or JSON.gz, preferred in the United States')
  .option('--date <YYYY-MM-DD>', 'the date of the data (default: that of --nasr)')
  .option(
    '--revision <number>',
    'raise it to replace a cycle of the same date',
    wholeNumber(1, 9999),
    1,
  )
  .option('--altitudes <file>', "pvlib's Altitude.h5 (default: keep the bundled terrain)")
  .option('--tile-heights <file>', "Cesium's approximateTerrainHeights.json, with --altitudes")
  .option('--performance <files...>', "a variant's airframe and tables (default: the bundled ones)")
  .option('--out <file>', 'the cycle file to write, for a server to publish', 'cycle.json')
  .option('--bundle <folder>', 'instead, write the parts that the app bundles into this folder')
  .action(async (options: CycleBuildOptions, command: Command) => {
    const { buildCycle } = await import('../cycle-build.ts');
    try {
      console.log(JSON.stringify(await buildCycle(options)));
    } catch (error) {
      command.error((error as Error).message);
    }
  });

export const cycleCommand = new Command('cycle')
  .description('work with database cycles')
  .addCommand(build);

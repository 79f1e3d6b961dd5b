import { Command } from 'commander';
import { wholeNumber } from '../whole-number.ts';

export const airportCommand = new Command('airport')
  .description('find airports by code, name or town, and print them as JSON, best match first')
  .argument('<query...>', 'an ICAO, IATA or local code, or words of a name')
  .option('--limit <count>', 'the most matches to print', wholeNumber(1, 1000), 20)
  .action(async (query: string[], { limit }: { limit: number }) => {
    const { bundledCycle } = await import('@turboprop/bundled-data');
    const navdata = await bundledCycle.navdata();
    console.log(JSON.stringify(navdata.search(query.join(' '), limit)));
  });

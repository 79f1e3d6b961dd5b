import { Argument, Command } from 'commander';

type Kind = 'metar' | 'taf' | 'notam';

async function decode(kind: Kind, text: string, now?: string) {
  const [{ invalid, ok }, { readMetar, readNotam, readTaf, runwayEffects }, { z }] =
    await Promise.all([import('@turboprop/domain'), import('@turboprop/weather'), import('zod')]);
  const { iso } = z;
  const instant = z.union([
    iso.datetime({ offset: true }),
    iso.datetime({ offset: true, precision: -1 }),
    iso.date(),
  ]);
  if (now !== undefined && !instant.safeParse(now).success) {
    return invalid('--now must be an ISO time with its zone, such as 2027-01-06T12:00:00Z', 'now');
  }
  const at = new Date(now ?? Date.now());
  if (kind !== 'notam') return { metar: readMetar, taf: readTaf }[kind](text, at);
  const notam = readNotam(text, at);
  return notam.success ? ok({ ...notam.data, runways: runwayEffects(notam.data) }) : notam;
}

export const decodeCommand = new Command('decode')
  .description('read a METAR, TAF or NOTAM, and print the result as JSON')
  .addArgument(new Argument('<kind>', 'the kind of report').choices(['metar', 'taf', 'notam']))
  .argument('<text...>', 'the report')
  .option('--now <iso>', 'when it is read, which gives a METAR, TAF or SNOWTAM its month and year')
  .addHelpText(
    'after',
    `
Example:
  turboprop decode metar KTEB 061151Z 24012KT 10SM FEW250 04/M03 A3012 --now 2027-01-06T12:00Z`,
  )
  .action(async (kind: Kind, words: string[], { now }: { now?: string }) => {
    const result = await decode(kind, words.join(' '), now);
    console.log(JSON.stringify(result));
    if (!result.success) process.exitCode = 1;
  });

import type { Variant } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { Option } from 'commander';

export const tablesOption = new Option(
  '--tables <folder>',
  'use the CSV files in this folder in place of the modelled tables',
);

async function readSets(folder: string) {
  const { readTableFolder } = await import('./table-files.ts');
  const sets = await readTableFolder(folder);
  if (sets.success) return sets.data;
  console.error(sets.error.message);
  process.exit(1);
}

/**
 * Gives each variant's performance, with a folder of the pilot's tables laid over the modelled
 * ones. A file that is refused ends the command, so that no answer falls back to the model.
 */
export async function openPerformance(
  folder?: string,
): Promise<(variant: Variant) => Promise<Performance>> {
  const [{ loadBundledPerformance }, { createPerformance }] = await Promise.all([
    import('@turboprop/bundled-data'),
    import('@turboprop/tables'),
  ]);
  const sets = folder === undefined ? {} : await readSets(folder);
  const opened: Partial<Record<Variant, Promise<Performance>>> = {};
  return (variant) =>
    (opened[variant] ??= loadBundledPerformance(variant).then((data) =>
      createPerformance(data, sets[variant]),
    ));
}

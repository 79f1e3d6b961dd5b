import { DISCLAIMER } from '@turboprop/domain';
import { Stack } from './layout.tsx';
import { Words } from './words.tsx';

/** Stands at the bottom of every result, with the sources of its tables. */
export function Disclaimer({ sources = [] }: { sources?: readonly string[] }) {
  return (
    <Stack gap="xs">
      {sources.map((source) => (
        <Words key={source} size="small" tone="caution">
          {source}
        </Words>
      ))}
      <Words size="small">{DISCLAIMER}</Words>
    </Stack>
  );
}

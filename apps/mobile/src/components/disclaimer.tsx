import { DISCLAIMER } from '@turboprop/domain';
import { isWarning } from '@turboprop/report';
import { Tag } from './figures.tsx';
import { Stack } from './layout.tsx';
import { Words } from './words.tsx';

const toneOf = (source: string) => (isWarning(source) ? 'caution' : 'note');

/** What a figure rests on, beside that figure. */
export const SourceTag = ({ source }: { source: string }) => (
  <Tag label={source} tone={toneOf(source)} />
);

/** Stands at the bottom of every result, with the sources of its tables. */
export function Disclaimer({ sources = [] }: { sources?: readonly string[] }) {
  return (
    <Stack gap="xs">
      {sources.map((source) => (
        <Words key={source} size="small" tone={toneOf(source)}>
          {source}
        </Words>
      ))}
      <Words size="small">{DISCLAIMER}</Words>
    </Stack>
  );
}

import type { Kneeboard } from '@turboprop/domain';
import { Card, Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { NavLogTable } from '../fuel/nav-log-table.tsx';
import { PartView } from './part-view.tsx';

/** What a pilot flies with. Its flags stand at the top of the report, so they are not repeated. */
export function KneeboardView({ kneeboard: { log, fuel, figures } }: { kneeboard: Kneeboard }) {
  return (
    <>
      <Card>
        <Words size="heading" role="heading" aria-level={3}>
          {log.title}
        </Words>
        <NavLogTable table={log.table} />
        <Stack gap="xs">
          {log.sources?.map((source) => (
            <Words key={source} size="small">
              {source}
            </Words>
          ))}
        </Stack>
      </Card>
      <Card>
        <PartView part={{ ...fuel, flags: [] }} />
      </Card>
      <Fold title="Speeds and runway figures" detail="As on the PDF’s kneeboard page">
        {figures.map((part) => (
          <PartView key={part.title} part={part} />
        ))}
      </Fold>
    </>
  );
}

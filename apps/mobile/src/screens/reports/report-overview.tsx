import type { FlightReport } from '@turboprop/domain';
import { describeFetch, NO_RED_FLAGS, STALE_ADVICE } from '@turboprop/report';
import { Banner, FlagList } from '../../components/banner.tsx';
import { SourceTag } from '../../components/disclaimer.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Row, Stack } from '../../components/layout.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Words } from '../../components/words.tsx';
import { PartView } from './part-view.tsx';
import { useStale } from './use-stale.ts';

/** What stands above the sections: the labels, every flag, and the flight in brief. */
export function ReportOverview({ report }: { report: FlightReport }) {
  const { title, aircraft, labels, flags, summary, profile } = report;
  const stale = useStale(report);
  return (
    <>
      <Stack gap="xs">
        <Words size="title" role="heading" aria-level={2}>
          {title}
        </Words>
        <Words>{aircraft}</Words>
        <Words size="small">{describeFetch(report)}</Words>
        <Row wrap gap="xs">
          {stale && <Tag tone="caution" label="Stale" />}
          {labels.map((label) => (
            <SourceTag key={label} source={label} />
          ))}
        </Row>
        {stale && (
          <Words size="small" tone="caution">
            {STALE_ADVICE}
          </Words>
        )}
      </Stack>
      <Stack gap="sm">
        {!flags.some(({ level }) => level === 'danger') && (
          <Banner tone="note" message={NO_RED_FLAGS} />
        )}
        <FlagList flags={flags} />
      </Stack>
      <Card>
        <PartView part={summary} />
        <SideProfile profile={profile} />
      </Card>
    </>
  );
}

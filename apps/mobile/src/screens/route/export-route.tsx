import type { Waypoint } from '@turboprop/domain';
import { writeRouteFile, type RouteFormat } from '@turboprop/route';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Grow, Row, Section } from '../../components/layout.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { useTask } from '../../hooks/use-task.ts';
import { saveFile } from '../../services/files.ts';

const FORMATS: { format: RouteFormat; label: string }[] = [
  { format: 'fpl', label: 'Garmin .fpl' },
  { format: 'gpx', label: 'GPX' },
];

export function ExportRoute({ points }: { points: readonly Waypoint[] }) {
  const { error, run } = useTask();
  return (
    <Section label="Export">
      <Awaiting state={useNavdata()} label="Opening the database">
        {(navdata) => (
          <Row>
            {FORMATS.map(({ format, label }) => (
              <Grow key={format}>
                <Action
                  label={label}
                  spokenLabel={`Export as ${label}`}
                  onPress={() => {
                    const { name, text, mimeType } = writeRouteFile(format, points, navdata);
                    void run(() => saveFile(name, text, mimeType));
                  }}
                />
              </Grow>
            ))}
          </Row>
        )}
      </Awaiting>
      {error && <FailureBanner error={error} />}
    </Section>
  );
}

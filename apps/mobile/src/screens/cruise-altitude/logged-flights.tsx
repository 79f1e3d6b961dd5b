import { formatDuration, formatQuantity } from '@turboprop/aero';
import { formatDate, type FlightLog } from '@turboprop/domain';
import { describeFactors, factorsOf, type Learned } from '@turboprop/planner';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Tag } from '../../components/figures.tsx';
import { Grow, Row, Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';

const PAGE = 20;

/** An aircraft's flights, newest first, with those that the fit leaves out marked. */
export function LoggedFlights({ learned }: { learned: Learned }) {
  const { records } = useAccount();
  const units = useUnits();
  const confirm = useConfirm();
  const { error, run } = useTask();
  const [count, setCount] = useState(PAGE);
  const entries = [
    ...learned.used.map((log) => ({ log, leftOut: undefined })),
    ...learned.outliers.map((log) => ({ log, leftOut: 'Left out as an outlier' })),
    ...learned.otherTables.map((log) => ({
      log,
      leftOut: 'Left out: other tables or corrections',
    })),
  ].sort((a, b) => b.log.loggedAt.localeCompare(a.log.loggedAt));
  if (entries.length === 0) return null;

  async function remove(log: FlightLog) {
    const confirmed = await confirm({
      title: `Delete ${log.route} from the log?`,
      message: 'The factors are fitted again without it. Its report stays.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await run(() => records.remove('flightLog', log.id));
  }

  return (
    <Section label="Logged flights">
      {error && <FailureBanner error={error} />}
      {entries.slice(0, count).map(({ log, leftOut }) => (
        <Row key={log.id}>
          <Grow>
            <Words size="strong">
              {log.route} · {formatDate(log.loggedAt)}
            </Words>
            <Words size="small">
              {formatDuration(log.actualTimeMin)} and{' '}
              {formatQuantity(log.actualFuelLb, 'weight', units)}: {describeFactors(factorsOf(log))}
            </Words>
            {leftOut && (
              <Row>
                <Tag label={leftOut} tone="caution" />
              </Row>
            )}
          </Grow>
          <IconAction
            label={`Delete ${log.route} of ${formatDate(log.loggedAt)}`}
            icon="trash-can-outline"
            onPress={() => remove(log)}
          />
        </Row>
      ))}
      {entries.length > count && (
        <Action kind="quiet" label="Show older flights" onPress={() => setCount(count + PAGE)} />
      )}
    </Section>
  );
}

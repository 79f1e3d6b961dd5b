import { fail, ok, type PerformanceData, type TableSet } from '@turboprop/domain';
import { useCallback, type ReactNode } from 'react';
import { FailureBanner } from '../../components/banner.tsx';
import { Screen } from '../../components/screen.tsx';
import { Loading } from '../../components/states.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useRecord } from '../../hooks/use-records.ts';
import { useCycle } from '../../hooks/use-cycle.ts';

export interface OpenedSet {
  set: TableSet;
  /** What the set's variant uses where the set has nothing. */
  modelled: PerformanceData;
}

const GONE = fail({ kind: 'notFound', message: 'This table set is not on this device.' });

/** Stands in for a screen until its set and the modelled tables have loaded. */
export function OpenSet({
  id,
  children,
}: {
  id: string;
  children: (opened: OpenedSet) => ReactNode;
}) {
  const cycle = useCycle();
  const record = useRecord('tableSet', id);
  const set = record.result?.success ? record.result.data : undefined;
  const variant = set?.variant;
  const model = useAsync(
    useCallback(
      async () => (variant ? ok(await cycle.performance(variant)) : GONE),
      [cycle, variant],
    ),
  );
  if (set && model.result?.success) return children({ set, modelled: model.result.data });
  const { result, retry } = record.result?.success ? model : record;
  return (
    <Screen>
      {result && !result.success ? (
        <FailureBanner error={result.error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

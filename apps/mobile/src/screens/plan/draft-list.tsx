import { formatInstant, type FlightPlan, type SummaryOf } from '@turboprop/domain';
import { furthestStep, planTitle, STEPS } from '@turboprop/flight-plan';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Grow, Row, Section } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useRecord } from '../../hooks/use-records.ts';

const PAGE = 5;

interface DraftActions {
  /** `step` counts from 0. */
  onOpen: (id: string, step: number) => void;
  onDelete: (plan: FlightPlan) => void;
}

function DraftRow({ id, onOpen, onDelete }: DraftActions & { id: string }) {
  const { result } = useRecord('plan', id);
  const plan = result?.success ? result.data : undefined;
  if (!plan) return null;
  const step = furthestStep(plan);
  const time = plan.etd ? formatInstant(plan.etd) : 'no time yet';
  return (
    <Row gap="xs">
      <Grow>
        <ListRow
          title={planTitle(plan)}
          detail={`${plan.aircraft.name} · ${time}\nNext: ${STEPS[step]!.title}`}
          trailing={plan.copy && <Tag label="Copy" tone="accent" />}
          onPress={() => onOpen(id, step)}
        />
      </Grow>
      <IconAction
        label={`Delete draft: ${planTitle(plan)}`}
        icon="trash-can-outline"
        onPress={() => onDelete(plan)}
      />
    </Row>
  );
}

/** The plans without a report, newest first. Only those on show are read. */
export function DraftList({
  plans,
  ...actions
}: DraftActions & { plans: readonly SummaryOf<'plan'>[] }) {
  const [shown, setShown] = useState(PAGE);
  const drafts = plans.filter(({ reported }) => !reported);
  if (drafts.length === 0) return null;
  return (
    <Section flush label="Drafts">
      {drafts.slice(0, shown).map(({ id }) => (
        <DraftRow key={id} id={id} {...actions} />
      ))}
      {drafts.length > shown && (
        <Action kind="quiet" label="Show more drafts" onPress={() => setShown(shown + 4 * PAGE)} />
      )}
    </Section>
  );
}

import { describeClimb } from '@turboprop/calculators';
import type { ClimbRequirement, PlanEnd } from '@turboprop/domain';
import { setClimb } from '@turboprop/flight-plan';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Fact } from '../../components/figures.tsx';
import { Stack } from '../../components/layout.tsx';
import { useClimbs } from '../../hooks/use-climbs.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { ClimbSheet } from '../calculators/climb-sheet.tsx';

/** The gradient and obstacles that the takeoff must clear. */
export function DepartureClimb({ end, onEdit }: { end: PlanEnd } & Pick<PlanProps, 'onEdit'>) {
  const { airport, runway, climb } = end;
  const units = useUnits();
  const { remember } = useClimbs();
  const remembering = useTask();
  const [open, setOpen] = useState(false);
  function save(given: ClimbRequirement | undefined) {
    onEdit(setClimb(given));
    void remembering.run(() => remember(airport.icao, runway.ident, given));
  }
  return (
    <Stack gap="xs">
      <Fact label="Climb required" value={climb ? describeClimb(climb, units) : 'Not assessed'} />
      <Action
        kind="quiet"
        icon="trending-up"
        label={climb ? 'Change the gradient or obstacles' : 'Add a gradient or obstacles'}
        onPress={() => setOpen(true)}
      />
      {remembering.error && <FailureBanner error={remembering.error} onRetry={() => save(climb)} />}
      {open && (
        <ClimbSheet
          title={`Climb from ${airport.icao} runway ${runway.ident}`}
          elevationFt={airport.elevFt}
          value={climb}
          onSave={save}
          onClose={() => setOpen(false)}
        />
      )}
    </Stack>
  );
}

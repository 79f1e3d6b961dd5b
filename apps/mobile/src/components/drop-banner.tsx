import { describeDrop } from '@turboprop/flight-plan';
import type { OpenPlan } from '../hooks/use-plan-editing.ts';
import { Action, IconAction } from './action.tsx';
import { Grow, Row } from './layout.tsx';
import { Words } from './words.tsx';

/** Says what the latest edit took out of a plan, and undoes it. It fits a screen's footer. */
export function DropBanner({ notice, undo, dismiss }: OpenPlan) {
  if (!notice) return null;
  return (
    <Row gap="xs" role="status" aria-live="polite">
      <Grow>
        <Words size="small" tone="caution">
          {describeDrop(notice)}
        </Words>
      </Grow>
      <Action
        kind="quiet"
        label={notice.byPilot ? 'Undo' : 'Keep mine'}
        spokenLabel={notice.byPilot ? 'Undo the change' : undefined}
        onPress={undo}
      />
      <IconAction label="Dismiss the notice" icon="close" onPress={dismiss} />
    </Row>
  );
}

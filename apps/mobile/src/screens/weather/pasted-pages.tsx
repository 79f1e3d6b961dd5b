import { addPasted, canPaste, removePasted } from '@turboprop/flight-plan';
import { clockZ, describePage, pageOf } from '@turboprop/weather';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { PasteSheet } from './paste-sheet.tsx';

/** The briefing pages that a plan holds, and the way to paste another. */
export function PastedPages({ plan, onEdit, urged }: PlanProps & { urged?: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      {plan.pasted.map((page) => {
        const title = `Pasted at ${clockZ(page.at)}`;
        return (
          <Row key={page.text}>
            <Grow>
              <Words size="strong">{title}</Words>
              <Words size="small">{describePage(pageOf(page))}</Words>
            </Grow>
            <IconAction
              label={`Remove the briefing ${title.toLowerCase()}`}
              icon="trash-can-outline"
              onPress={() => onEdit(removePasted(page))}
            />
          </Row>
        );
      })}
      {canPaste(plan) ? (
        <Action
          kind={urged ? 'primary' : 'secondary'}
          icon="content-paste"
          label="Paste a briefing"
          onPress={() => setOpen(true)}
        />
      ) : (
        <Words size="small">Remove a pasted briefing to paste another.</Words>
      )}
      <PasteSheet
        open={open}
        onPaste={(page) => onEdit(addPasted(page))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

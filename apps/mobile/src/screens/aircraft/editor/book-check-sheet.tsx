import { formatCount, formatNumber, formatQuantity } from '@turboprop/aero';
import type { Variant } from '@turboprop/domain';
import {
  BOOK_FIGURES,
  COLUMNS,
  CORRECTIONS,
  describeCorrection,
  FIGURES_TO_RELAX,
  proposeCorrections,
  type BookCheck,
  type ColumnName,
  type Proposal,
} from '@turboprop/tables';
import { useState } from 'react';
import { Action, IconAction } from '../../../components/action.tsx';
import { Banner } from '../../../components/banner.tsx';
import { Tag } from '../../../components/figures.tsx';
import { Grow, Row, SectionLabel } from '../../../components/layout.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { Awaiting } from '../../../components/states.tsx';
import { Words } from '../../../components/words.tsx';
import { usePerformance } from '../../../hooks/use-performance.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { BookFigureForm } from './book-figure-form.tsx';

const WITHHELD: Record<NonNullable<Proposal['withheld']>, string> = {
  tooFar: 'That is too much for a correction. Check the figure, or import the table.',
  tooFewFigures: `It would take margin away, so it needs ${FIGURES_TO_RELAX} figures that agree.`,
  notNeeded: 'The modelled figures need none.',
};

function CheckRow({ check, onRemove }: { check: BookCheck; onRemove: () => void }) {
  const units = useUnits();
  const { label, output } = BOOK_FIGURES[check.name];
  const show = (name: ColumnName, value: number) =>
    formatQuantity(value, COLUMNS[name].quantity, units);
  const at = Object.entries(check.conditions)
    .map(
      ([name, value]) =>
        (name === 'isaDevC' ? 'ISA ' : '') +
        formatQuantity(value, COLUMNS[name as ColumnName].quantity, units, {
          signed: name === 'isaDevC',
        }),
    )
    .join(', ');
  const error = `${formatNumber(check.error, { digits: 1, signed: true })} ${CORRECTIONS[check.correction].unit}`;
  return (
    <Row gap="sm">
      <Grow>
        <Words size="strong">{label}</Words>
        <Words size="small">{at}</Words>
        <Words size="small">{`Book ${show(output, check.value)} · ours ${show(output, check.ours)}`}</Words>
      </Grow>
      <Tag
        tone={check.isUnsafe ? 'caution' : 'note'}
        label={check.isUnsafe ? `${error}, optimistic` : error}
      />
      <IconAction label={`Remove ${label} at ${at}`} icon="close" onPress={onRemove} />
    </Row>
  );
}

interface BookCheckSheetProps {
  variant: Variant;
  checks: BookCheck[];
  onChange: (checks: BookCheck[]) => void;
  onApply: (proposals: Proposal[]) => void;
  onClose: () => void;
}

/** Holds a few figures from the book against the modelled tables, and proposes corrections. */
export function BookCheckSheet({
  variant,
  checks,
  onChange,
  onApply,
  onClose,
}: BookCheckSheetProps) {
  const modelled = usePerformance({ variant });
  const [adding, setAdding] = useState(checks.length === 0);
  const proposals = proposeCorrections(checks);
  const offered = proposals.filter(({ withheld }) => !withheld || withheld === 'notNeeded');
  const footer = !adding && (
    <>
      <Action icon="plus" label="Check another figure" onPress={() => setAdding(true)} />
      {offered.length > 0 && (
        <Action
          kind="primary"
          label={`Use ${formatCount(offered.length, 'correction', 'corrections')}`}
          onPress={() => onApply(offered)}
        />
      )}
    </>
  );

  return (
    <Sheet title="Check against my manual" onClose={onClose} footer={footer}>
      {adding ? (
        <Awaiting state={modelled}>
          {(performance) => (
            <BookFigureForm
              modelled={performance}
              last={checks[checks.length - 1]}
              onCheck={(check) => {
                onChange([...checks, check]);
                setAdding(false);
              }}
              onCancel={checks.length > 0 ? () => setAdding(false) : undefined}
            />
          )}
        </Awaiting>
      ) : (
        <>
          <SectionLabel>Our error</SectionLabel>
          {checks.map((check, index) => (
            <CheckRow
              key={index}
              check={check}
              onRemove={() => onChange(checks.filter((other) => other !== check))}
            />
          ))}
          {proposals.length > 0 && <SectionLabel>On the safe side of every figure</SectionLabel>}
          {proposals.map(({ name, by, withheld }) => (
            <Banner
              key={name}
              tone={withheld ? 'note' : 'good'}
              message={describeCorrection(name, by)}
              detail={withheld && WITHHELD[withheld]}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}

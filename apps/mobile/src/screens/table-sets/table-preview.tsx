import { formatNumber } from '@turboprop/aero';
import {
  FIELDS,
  mayUseFirstBelow,
  showField,
  type Grid,
  type Review,
  type Slot,
} from '@turboprop/tables/own';
import { Banner } from '../../components/banner.tsx';
import { Toggle } from '../../components/choice.tsx';
import { DataTable } from '../../components/data-table.tsx';
import { Fact } from '../../components/figures.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { GridSlice } from './grid-slice.tsx';

const percent = (value: number) => `${formatNumber(value, { digits: 1, signed: true })} %`;

/** What looks wrong in a table of the pilot's. Notes on how it was read share one banner. */
export function TableFindings({
  review: { findings },
  isRefused,
}: {
  review: Review;
  isRefused?: boolean;
}) {
  const [notes, cautions] = ['note', 'caution'].map((wanted) =>
    findings.filter(({ level }) => level === wanted).map(({ message }) => message),
  ) as [string[], string[]];
  return (
    <Stack gap="sm">
      {cautions.length === 0 && !isRefused && (
        <Banner
          tone="good"
          message="Nothing looks mistyped"
          detail="A small slip can pass unseen: check the figures against the page."
        />
      )}
      {cautions.map((message) => (
        <Banner key={message} tone="caution" message={message} />
      ))}
      {notes.length > 0 && (
        <Banner tone="note" message="How it was read" detail={notes.join('\n')} />
      )}
    </Stack>
  );
}

/** What a table covers, and how it stands to the model. */
export function TableFigures({ grid, review }: { grid: Grid; review: Review }) {
  const units = useUnits();
  const { axes, outputs, data, bounds, conditions } = grid;
  const { blanks, differences, modelled } = review;
  return (
    <>
      {axes.length === 0 ? (
        <Section label="Limits">
          <DataTable
            columns={[{ title: '', flex: 1.5 }, { title: 'Yours' }, { title: 'Bundled' }]}
            rows={outputs.map((name, index) => ({
              cells: [
                FIELDS[name].label,
                ...[data, modelled].map((cells) => showField(name, cells[index]!, units)),
              ],
            }))}
          />
        </Section>
      ) : (
        <>
          <Section label="Charted range">
            {axes.map(({ name, values }) => (
              <Fact
                key={name}
                label={`${FIELDS[name].label} (${values.length})`}
                value={[...new Set([values[0]!, values[values.length - 1]!])]
                  .map((value) => showField(name, value, units))
                  .join(' to ')}
              />
            ))}
            {bounds.flatMap(({ name, min, max }) =>
              Object.entries({ lowest: min, highest: max }).map(
                ([edge, value]) =>
                  value !== undefined && (
                    <Fact
                      key={name + edge}
                      label={`${FIELDS[name].label}, ${edge}`}
                      value={showField(name, value, units)}
                    />
                  ),
              ),
            )}
            <Fact
              label="Blank cells"
              value={`${formatNumber(blanks)} of ${formatNumber(data.length)}`}
            />
            {conditions.length > 0 && <Words size="small">{conditions.join('\n')}</Words>}
          </Section>
          <GridSlice
            key={[...axes.map(({ name, values }) => name + values.length), ...outputs].join()}
            grid={grid}
            modelled={modelled}
          />
          <Section label="Difference from the model">
            {differences.length === 0 ? (
              <Words tone="note">The modelled table has no figures at these points.</Words>
            ) : (
              <DataTable
                columns={[
                  { title: '', flex: 1.3 },
                  { title: 'Typical' },
                  { title: 'Least' },
                  { title: 'Greatest' },
                ]}
                rows={differences.map(({ name, typicalPct, leastPct, greatestPct }) => ({
                  cells: [FIELDS[name].label, ...[typicalPct, leastPct, greatestPct].map(percent)],
                }))}
              />
            )}
          </Section>
        </>
      )}
    </>
  );
}

interface TableNotesProps {
  slot: Slot;
  grid: Grid;
  onChange: (grid: Grid) => void;
}

/** The manual's own notes, such as "below sea level use sea level", to turn on or off. */
export function TableNotes({ slot, grid, onChange }: TableNotesProps) {
  const units = useUnits();
  const { axes } = grid;
  const notable = axes.filter(({ name }) => mayUseFirstBelow(slot.kind, name));
  if (notable.length === 0) return null;
  return (
    <Section label="Notes in your manual">
      <Words size="small">
        Turn one on only where the manual says so. Otherwise a lower input is outside charted data.
      </Words>
      {notable.map((axis) => {
        const first = showField(axis.name, axis.values[0]!, units);
        const withNote = (on: boolean) =>
          axes.map((each) => (each === axis ? { ...each, useFirstBelow: on || undefined } : each));
        return (
          <Toggle
            key={axis.name}
            label={`Below ${first}, use ${first}`}
            detail={FIELDS[axis.name].label}
            value={Boolean(axis.useFirstBelow)}
            onChange={(on) => onChange({ ...grid, axes: withNote(on) })}
          />
        );
      })}
    </Section>
  );
}

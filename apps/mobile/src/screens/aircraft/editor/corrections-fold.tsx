import { CORRECTION_NAMES } from '@turboprop/domain';
import { CORRECTIONS, describeCorrection, type BookCheck, type Proposal } from '@turboprop/tables';
import { Fragment, useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Toggle } from '../../../components/choice.tsx';
import { Words } from '../../../components/words.tsx';
import { BookCheckSheet } from './book-check-sheet.tsx';
import { figureOf } from './figure.ts';
import { FormFigure, FormFold, type Editing } from './form-fields.tsx';

export function CorrectionsFold({ editing }: { editing: Editing }) {
  const { values, setFieldValue } = editing.formik;
  const { corrections, tableSetId, variant } = values;
  const [checking, setChecking] = useState(false);
  const [checks, setChecks] = useState<BookCheck[]>([]);
  const inForce = CORRECTION_NAMES.filter((name) => corrections[name].by.stored);

  function apply(proposals: Proposal[]) {
    const matched = proposals.map(({ name, by }) => [
      name,
      { by: figureOf(by), onOwnTables: false },
    ]);
    void setFieldValue('corrections', { ...corrections, ...Object.fromEntries(matched) });
    setChecking(false);
  }

  return (
    <FormFold
      editing={editing}
      paths={['corrections']}
      icon="tune-variant"
      title="Corrections"
      detail={
        inForce.map((name) => describeCorrection(name, corrections[name].by.stored!)).join(' · ') ||
        'None'
      }
    >
      <Action
        icon="book-check-outline"
        label="Check against my manual"
        onPress={() => setChecking(true)}
      />
      {CORRECTION_NAMES.map((name) => {
        const { label, unit } = CORRECTIONS[name];
        const { by, onOwnTables } = corrections[name];
        const setScope = (own: boolean) => setFieldValue(`corrections.${name}.onOwnTables`, own);
        return (
          <Fragment key={name}>
            <FormFigure
              signed
              editing={editing}
              path={`corrections.${name}.by`}
              quantity={unit === 'kt' ? 'speed' : 'percent'}
              label={label}
              placeholder="0"
              // A new correction is for the tables that the aircraft has now.
              onEdit={() => by.stored === undefined && !by.typed && setScope(Boolean(tableSetId))}
            />
            {tableSetId && inForce.includes(name) && (
              <Toggle
                label={`${label}: on my manual’s tables too`}
                detail={
                  onOwnTables
                    ? 'As a supplement’s would be'
                    : 'Only the modelled tables are corrected'
                }
                value={onOwnTables}
                onChange={setScope}
              />
            )}
          </Fragment>
        );
      })}
      <Words size="small">
        Factors learned from your flight log are measured against the corrected figures, so nothing
        counts twice. A new speed, flow or climb correction starts that learning afresh.
      </Words>
      {checking && (
        <BookCheckSheet
          variant={variant}
          checks={checks}
          onChange={setChecks}
          onApply={apply}
          onClose={() => setChecking(false)}
        />
      )}
    </FormFold>
  );
}

import { STORED_UNITS } from '@turboprop/domain';
import {
  guessRole,
  openSheets,
  PANEL_LABELS,
  panelRolesOf,
  readGraph,
  showField,
  tableOfGraph,
  type Answers,
  type PanelChoice,
  type Slot,
} from '@turboprop/tables/own';
import { Fragment, useMemo, useState } from 'react';
import { Choice } from '../../../components/choice.tsx';
import { Fold } from '../../../components/list-row.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { ColumnQuestions, OpenUnits } from './file-questions.tsx';
import { GraphTrace } from './graph-trace.tsx';
import { ReviewScreen, type ReviewProps } from './review-screen.tsx';

/** Reads sheets as the panels of one graph. */
export function GraphReview({ sheets, slot, ...screen }: ReviewProps & { slot: Slot }) {
  const {
    set: { variant },
    modelled,
  } = screen;
  const units = useUnits();
  const [choices, setChoices] = useState<Record<number, PanelChoice>>({});
  const [assumed, setAssumed] = useState(STORED_UNITS);
  const [answers, setAnswers] = useState<Answers>({});
  const graph = useMemo(
    () => readGraph(sheets, { ...slot, variant }, modelled.airframe, { assumed, answers, choices }),
    [sheets, slot, variant, modelled, assumed, answers, choices],
  );
  const tables = useMemo(
    () => [{ slot, imported: graph.success ? tableOfGraph(graph.data, units) : graph }],
    [slot, graph, units],
  );
  const first = useMemo(
    () =>
      openSheets(sheets.slice(0, 1), { variant, kind: slot.kind, ...slot.selectors })[0]?.opened,
    [sheets, slot, variant],
  );
  const roles = panelRolesOf(slot.kind).map((value) => ({ value, label: PANEL_LABELS[value] }));
  const roleOf = (index: number) => choices[index]?.role ?? guessRole(sheets[index]!);
  const guided = sheets.map((_, index) => index).slice(1);

  return (
    <ReviewScreen {...screen} tables={tables}>
      {() => (
        <>
          {graph.success && <GraphTrace graph={graph.data} />}
          {guided.length > 0 && (
            <Fold
              startOpen={!graph.success}
              icon="chart-line"
              title="What each panel is"
              detail={[
                'Altitude and temperature',
                ...guided.map((index) => PANEL_LABELS[roleOf(index)]),
              ].join(', ')}
            >
              {guided.map((index) => {
                const panel = graph.success ? graph.data.panels[index - 1] : undefined;
                return (
                  <Fragment key={index}>
                    <Choice
                      label={`Panel ${index + 1}: ${sheets[index]!.name ?? 'pasted cells'}`}
                      options={roles}
                      value={roleOf(index)}
                      onChange={(role) => setChoices({ ...choices, [index]: { role } })}
                    />
                    {panel?.role === 'weightLb' && (
                      <Choice
                        label="Its reference line"
                        options={panel.columns.map((value, at) => ({
                          value: at,
                          label: showField('weightLb', value, assumed),
                        }))}
                        value={panel.columns.indexOf(panel.reference)}
                        onChange={(at) =>
                          setChoices({
                            ...choices,
                            [index]: { role: 'weightLb', reference: panel.columns[at] },
                          })
                        }
                      />
                    )}
                  </Fragment>
                );
              })}
            </Fold>
          )}
          <OpenUnits
            names={['weight', 'length', 'temperature']}
            assumed={assumed}
            onChange={(next) => {
              setAssumed(next);
              // A reference line that was chosen is a weight in the unit before.
              setChoices(
                Object.fromEntries(
                  Object.entries(choices).map(([index, { role }]) => [index, { role }]),
                ),
              );
            }}
          />
          {first?.success && (
            <ColumnQuestions
              file={first.data}
              answers={answers}
              onChange={setAnswers}
              startOpen={false}
            />
          )}
        </>
      )}
    </ReviewScreen>
  );
}

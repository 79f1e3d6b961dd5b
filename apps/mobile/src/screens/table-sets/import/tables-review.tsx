import { STORED_UNITS } from '@turboprop/domain';
import {
  importTable,
  lacksWeight,
  openSheets,
  pageWeightLabel,
  slotKey,
  slotTitle,
  tablesOf,
  unreadSheet,
  type Answers,
  type Chosen,
  type OpenedSheet,
  type SheetChoices,
  type Slot,
} from '@turboprop/tables/own';
import { Fragment, useMemo, useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Tag } from '../../../components/figures.tsx';
import { Fold, ListRow } from '../../../components/list-row.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { KindList, SlotSelectors } from '../slot-chooser.tsx';
import { ColumnQuestions, OpenUnits, PageWeight } from './file-questions.tsx';
import { ReviewScreen, type ReviewProps } from './review-screen.tsx';

const chosenOf = (slot: Slot | undefined): Chosen => ({ kind: slot?.kind, ...slot?.selectors });

interface SheetListProps {
  sheets: OpenedSheet[];
  onChoose: (index: number, chosen: Chosen | null) => void;
}

/** Which table each sheet is a page of. The pilot can say otherwise, or leave a sheet out. */
function SheetList({ sheets, onChoose }: SheetListProps) {
  const [asking, setAsking] = useState<{ index: number; slot?: Slot }>();
  const nameOf = (index: number) => sheets[index]!.name ?? 'These cells';

  function choose(chosen: Chosen | null) {
    onChoose(asking!.index, chosen);
    setAsking(undefined);
  }

  return (
    <>
      <Fold
        flush
        startOpen={sheets.some(({ opened }) => !opened?.success)}
        icon="file-table-outline"
        title={sheets.length > 1 ? `${sheets.length} sheets` : 'Which table'}
      >
        {sheets.map(({ opened }, index) => (
          <ListRow
            key={index}
            title={nameOf(index)}
            detail={
              !opened
                ? 'Left out'
                : opened.success
                  ? slotTitle(opened.data)
                  : 'Say which table this is'
            }
            trailing={opened?.success === false && <Tag tone="danger" label="Not read" />}
            onPress={() => setAsking({ index, slot: opened?.success ? opened.data : undefined })}
          />
        ))}
      </Fold>
      {asking && (
        <Sheet
          title={nameOf(asking.index)}
          onClose={() => setAsking(undefined)}
          footer={
            <>
              {asking.slot && (
                <Action
                  kind="primary"
                  label="Use this table"
                  onPress={() => choose(chosenOf(asking.slot))}
                />
              )}
              {sheets.length > 1 && (
                <Action label="Leave this sheet out" onPress={() => choose(null)} />
              )}
            </>
          }
        >
          {asking.slot ? (
            <SlotSelectors
              slot={asking.slot}
              onChange={(slot) => setAsking({ ...asking, slot })}
              onReset={() => setAsking({ index: asking.index })}
            />
          ) : (
            <KindList onChoose={(slot) => setAsking({ ...asking, slot })} />
          )}
        </Sheet>
      )}
    </>
  );
}

/** Reads a file's sheets as pages of tables. */
export function TablesReview({
  sheets,
  slot,
  ...screen
}: ReviewProps & { slot: Slot | undefined }) {
  const { set, modelled } = screen;
  const [choices, setChoices] = useState<SheetChoices>({});
  const [assumed, setAssumed] = useState(STORED_UNITS);
  const [answers, setAnswers] = useState<Record<string, Answers>>({});
  const opened = useMemo(
    () => openSheets(sheets, { variant: set.variant, ...chosenOf(slot) }, choices),
    [sheets, set.variant, slot, choices],
  );
  const files = useMemo(() => tablesOf(opened), [opened]);
  const tables = useMemo(
    () =>
      files.map((file) => ({
        slot: file,
        imported: importTable(file, modelled.airframe, {
          assumed,
          answers: answers[slotKey(file)],
        }),
      })),
    [files, modelled, assumed, answers],
  );
  const unread =
    unreadSheet(opened) ??
    (files.length === 0 ? 'No sheet holds a table with a header row.' : undefined);
  const openUnits = tables.flatMap(({ imported }) =>
    imported.success ? imported.data.openUnits : [],
  );

  return (
    <ReviewScreen {...screen} tables={tables} refusal={unread}>
      {(shown) => {
        const file = files.find((each) => each === shown?.slot);
        const key = file ? slotKey(file) : '';
        const asked = {
          answers: answers[key] ?? {},
          onChange: (next: Answers) => setAnswers({ ...answers, [key]: next }),
        };
        return (
          <>
            {(sheets.length > 1 || unread || 0 in choices) && (
              <SheetList
                sheets={opened}
                onChoose={(index, chosen) => setChoices({ ...choices, [index]: chosen })}
              />
            )}
            <OpenUnits names={[...new Set(openUnits)]} assumed={assumed} onChange={setAssumed} />
            {file && (
              <Fragment key={key}>
                <ColumnQuestions file={file} {...asked} startOpen={!shown!.imported.success} />
                {(pageWeightLabel in asked.answers || lacksWeight(file.kind, shown!.imported)) && (
                  <PageWeight {...asked} />
                )}
              </Fragment>
            )}
          </>
        );
      }}
    </ReviewScreen>
  );
}

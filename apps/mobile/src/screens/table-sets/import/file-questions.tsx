import type { UnitPrefs } from '@turboprop/domain';
import {
  pageWeightLabel,
  questionsOf,
  type Answers,
  type OpenUnit,
  type Question,
  type TableFile,
} from '@turboprop/tables/own';
import { useState } from 'react';
import { z } from 'zod';
import { Action } from '../../../components/action.tsx';
import { optionalFigure, useForm } from '../../../components/form.ts';
import { Card, Section, Stack } from '../../../components/layout.tsx';
import { Fold, ListRow } from '../../../components/list-row.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { UnitChoice } from '../../../components/unit-choice.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

const UNIT_TITLES = {
  weight: 'Weight',
  temperature: 'Temperature',
  length: 'Runway length',
  arm: 'Arms',
};

interface OpenUnitsProps {
  names: OpenUnit[];
  assumed: UnitPrefs;
  onChange: (units: UnitPrefs) => void;
}

/** A choice stays once it has been offered, so that one which gets the file refused can be undone. */
export function OpenUnits({ names, assumed, onChange }: OpenUnitsProps) {
  const [offered, setOffered] = useState(names);
  if (names.some((name) => !offered.includes(name)))
    setOffered([...new Set([...offered, ...names])]);
  if (offered.length === 0) return null;
  return (
    <Section label="Columns that name no unit">
      {offered.map((name) => (
        <UnitChoice
          key={name}
          name={name}
          label={UNIT_TITLES[name]}
          units={assumed}
          onChange={onChange}
        />
      ))}
    </Section>
  );
}

interface AnswersProps {
  file: TableFile;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

const withAnswer = (answers: Answers, label: string, answer: string | undefined): Answers => {
  const { [label]: earlier, ...others } = answers;
  return answer === undefined ? others : { ...others, [label]: answer };
};

/** Lets the pilot say what each column is, where a heading is not understood or is misread. */
export function ColumnQuestions({
  file,
  answers,
  onChange,
  startOpen,
}: AnswersProps & { startOpen: boolean }) {
  const [asking, setAsking] = useState<Question>();
  const questions = questionsOf(file);
  const titleOf = ({ label, heading }: Question) => (heading ? `${label}: “${heading}”` : label);

  function answer(choice: string | undefined) {
    onChange(withAnswer(answers, asking!.label, choice));
    setAsking(undefined);
  }

  if (questions.length === 0) return null;
  return (
    <>
      <Fold flush startOpen={startOpen} icon="table-column" title="Say what each column is">
        {questions.map((question) => {
          const { label, heading, readAs, samples } = question;
          const meaning =
            answers[label] ??
            readAs ??
            (heading === undefined ? 'As the file says' : 'Not understood');
          return (
            <ListRow
              key={label}
              title={titleOf(question)}
              detail={[meaning, samples.join(', ')].filter(Boolean).join(' · ')}
              onPress={() => setAsking(question)}
            />
          );
        })}
      </Fold>
      {asking && (
        <Sheet title={titleOf(asking)} onClose={() => setAsking(undefined)}>
          <Card flush>
            {asking.label in answers && (
              <ListRow title="As the file says" onPress={() => answer(undefined)} />
            )}
            {asking.choices.map((choice) => (
              <ListRow key={choice} title={choice} onPress={() => answer(choice)} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

/** For a page that gives its one weight nowhere. */
export function PageWeight({ answers, onChange }: Omit<AnswersProps, 'file'>) {
  const units = useUnits();
  const form = useForm({
    initial: { weightLb: '' },
    schema: z.object({ weightLb: optionalFigure('weight', units, { min: 5000, max: 30_000 }) }),
    onSubmit: ({ weightLb }) =>
      onChange(withAnswer(answers, pageWeightLabel, weightLb?.toFixed(1))),
  });
  return (
    <Section label="A page for one weight">
      <Stack gap="sm">
        <NumberField
          label="Weight of this page"
          {...form.field('weightLb')}
          onSubmitEditing={form.submitForm}
        />
        <Action label="Use this weight" onPress={form.submitForm} />
      </Stack>
    </Section>
  );
}

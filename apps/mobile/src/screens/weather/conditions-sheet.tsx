import { scaleOf } from '@turboprop/aero';
import { formatInstant, type PlanEnd } from '@turboprop/domain';
import { metarConditions, readMetar } from '@turboprop/weather';
import type { FormikProps } from 'formik';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import {
  conditionsValues,
  FIGURES,
  type ConditionsValues,
  type FigureName,
} from './conditions-form.ts';

const NORTHS = [
  { value: 'magnetic', label: 'Magnetic' },
  { value: 'true', label: 'True' },
  { value: 'variable', label: 'Variable' },
] as const;

interface ConditionsSheetProps {
  airport: PlanEnd['airport'];
  form: FormikProps<ConditionsValues>;
  onClose: () => void;
}

/** What to say under a pasted METAR. Another airport's may be the best there is, so it is allowed. */
function remarkOn(text: string, icao: string): { hint?: string; error?: string } {
  if (text.trim() === '') return { hint: 'It fills in the fields below.' };
  const metar = readMetar(text, new Date());
  if (!metar.success) return { error: metar.error.message };
  const { station, observedAt } = metar.data;
  if (station !== icao)
    return { error: `This report is for ${station}, not ${icao}. Check the figures below.` };
  return { hint: observedAt ? `Observed ${formatInstant(observedAt)}` : 'Its time is unknown.' };
}

export function ConditionsSheet({ airport, form, onClose }: ConditionsSheetProps) {
  const units = useUnits();
  const { values } = form;

  function paste(metar: string) {
    const read = readMetar(metar, new Date());
    const figures = read.success ? conditionsValues(metarConditions(read.data), units) : values;
    void form.setValues({ ...figures, metar });
  }

  const field = (name: FigureName) => (
    <NumberField
      label={FIGURES[name].label}
      unit={scaleOf(FIGURES[name].quantity, units).unit}
      signed={name === 'oatC'}
      placeholder={name === 'gustKt' ? 'None' : undefined}
      value={values[name]}
      onChangeText={form.handleChange(name)}
      error={form.submitCount > 0 ? form.errors[name] : undefined}
    />
  );
  const pair = (...names: FigureName[]) => (
    <Row style={{ alignItems: 'flex-start' }}>
      {names.map((name) => (
        <Grow key={name}>{field(name)}</Grow>
      ))}
    </Row>
  );

  return (
    <Sheet
      title={`Conditions at ${airport.icao}`}
      onClose={onClose}
      footer={<Action kind="primary" label="Use these conditions" onPress={form.submitForm} />}
    >
      <TextField
        label="Paste a METAR"
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        value={values.metar}
        onChangeText={paste}
        {...remarkOn(values.metar, airport.icao)}
      />
      <Choice
        label="Wind direction is"
        options={NORTHS}
        value={values.north}
        onChange={(north) => void form.setFieldValue('north', north)}
      />
      <Words size="small">Tower and ATIS winds are magnetic. METAR and TAF winds are true.</Words>
      {values.north !== 'variable' && field('windDirDeg')}
      {pair('windKt', 'gustKt')}
      {pair('oatC', 'altimeterInHg')}
    </Sheet>
  );
}

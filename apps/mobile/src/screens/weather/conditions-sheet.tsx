import { formatInstant, type FieldConditions, type PlanEnd } from '@turboprop/domain';
import { metarConditions, readMetar } from '@turboprop/weather';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import type { Form } from '../../components/form.ts';
import { Grow, Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { trueNow } from '../../services/clock.ts';
import { FIGURES, type ConditionsValues, type FigureName } from './conditions-form.ts';

const NORTHS = [
  { value: 'magnetic', label: 'Magnetic' },
  { value: 'true', label: 'True' },
  { value: 'variable', label: 'Variable' },
] as const;

interface ConditionsSheetProps {
  airport: PlanEnd['airport'];
  form: Form<ConditionsValues, FieldConditions>;
  /** Fills the fields from a pasted METAR. */
  onFill: (conditions: Partial<FieldConditions>, metar: string) => void;
  onClose: () => void;
}

/** What to say under a pasted METAR. Another airport's may be the best there is, so it is allowed. */
function remarkOn(text: string, icao: string): { hint?: string; error?: string } {
  if (text.trim() === '') return { hint: 'It fills in the fields below.' };
  const metar = readMetar(text, trueNow());
  if (!metar.success) return { error: metar.error.message };
  const { station, observedAt } = metar.data;
  if (station !== icao)
    return { error: `This report is for ${station}, not ${icao}. Check the figures below.` };
  return { hint: observedAt ? `Observed ${formatInstant(observedAt)}` : 'Its time is unknown.' };
}

export function ConditionsSheet({ airport, form, onFill, onClose }: ConditionsSheetProps) {
  const { values } = form;

  function paste(metar: string) {
    const read = readMetar(metar, trueNow());
    if (read.success) onFill(metarConditions(read.data), metar);
    else void form.setFieldValue('metar', metar);
  }

  const field = (name: FigureName) => (
    <NumberField
      label={FIGURES[name].label}
      placeholder={name === 'gustKt' ? 'None' : undefined}
      {...form.field(name)}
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
      <Choice label="Wind direction is" options={NORTHS} {...form.bind('north')} />
      <Words size="small">Tower and ATIS winds are magnetic. METAR and TAF winds are true.</Words>
      {values.north !== 'variable' && field('windDirDeg')}
      {pair('windKt', 'gustKt')}
      {pair('oatC', 'altimeterInHg')}
    </Sheet>
  );
}

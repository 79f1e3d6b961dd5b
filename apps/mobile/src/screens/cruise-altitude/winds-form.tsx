import { formatLevel, formatNumber } from '@turboprop/aero';
import { ZERO_WIND, type WindLevel } from '@turboprop/domain';
import {
  meanWinds,
  readTypedWinds,
  WINDS_EXAMPLE,
  writeTypedWinds,
  type AirField,
} from '@turboprop/planner';
import { useState } from 'react';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { readText, useForm } from '../../components/form.ts';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { TextField } from '../../components/text-field.tsx';

const FORECAST_LEVELS_FT = [6000, 12_000, 18_000, 24_000, 30_000, 34_000];

export function describeWinds({ source, coverage }: AirField): string {
  if (source === 'none') return ZERO_WIND;
  if (source === 'typed') return 'Typed by you';
  const share = formatNumber(coverage * 100, { round: 'down' });
  return `${source === 'sample' ? 'Sample winds' : 'Forecast'} for ${share} % of the route`;
}

const schema = z.object({
  line: readText(readTypedWinds),
});

interface WindsFormProps {
  winds: WindLevel[] | undefined;
  forecast: AirField | undefined;
  /** No winds returns to the forecast. */
  onSave: (winds: WindLevel[] | undefined) => void;
}

/** Winds typed on one line. They replace the forecast along the whole route. */
export function WindsForm({ winds, forecast, onSave }: WindsFormProps) {
  const [doubt, setDoubt] = useState<{ line: string; figures: number[] }>();
  const [refusal, setRefusal] = useState<{ line: string; message: string }>();
  const form = useForm({
    initial: { line: writeTypedWinds(winds ?? []) },
    schema,
    onSubmit({ line: { levels, doubtful } }) {
      if (doubtful.length > 0) setDoubt({ line: form.values.line, figures: doubtful });
      else onSave(levels.length > 0 ? levels : undefined);
    },
  });
  const { line } = form.values;
  const figures = doubt?.line === line ? doubt.figures : undefined;

  function answer(meaning: 'feet' | 'flightLevels') {
    const read = readTypedWinds(line, meaning);
    if (read.success) onSave(read.data.levels);
    else setRefusal({ line, message: read.error.message });
  }

  return (
    <Stack gap="sm">
      <TextField
        label="Winds on one line"
        placeholder={WINDS_EXAMPLE}
        hint="Altitude, true direction/speed, and °C if you have it. They replace the forecast."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.field('line')}
        {...(refusal?.line === line && { error: refusal.message })}
      />
      {figures ? (
        <>
          <Banner
            tone="caution"
            message={`Does ${figures.join(' and ')} mean ${figures.map((each) => formatLevel(each * 100, true)).join(' and ')}?`}
          />
          <Row gap="sm">
            <Grow>
              <Action label="No, feet" onPress={() => answer('feet')} />
            </Grow>
            <Grow>
              <Action label="Yes, flight levels" onPress={() => answer('flightLevels')} />
            </Grow>
          </Row>
        </>
      ) : (
        <Action label="Use these winds" onPress={form.submitForm} />
      )}
      {winds && (
        <Action kind="quiet" label="Remove typed winds" onPress={() => onSave(undefined)} />
      )}
      {forecast?.source === 'forecast' && line === '' && (
        <Action
          kind="quiet"
          label="Start from the forecast’s mean"
          onPress={() =>
            form.setFieldValue('line', writeTypedWinds(meanWinds(forecast, FORECAST_LEVELS_FT)))
          }
        />
      )}
    </Stack>
  );
}

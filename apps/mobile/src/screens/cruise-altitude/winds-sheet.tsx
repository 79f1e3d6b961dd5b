import { MAX_TYPED_WINDS, windLevelSchema, type WindLevel } from '@turboprop/domain';
import { meanWinds, type AirField } from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action, IconAction } from '../../components/action.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { QuantityField } from '../../components/quantity-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';

const FORECAST_LEVELS_FT = [6000, 12_000, 18_000, 24_000, 30_000, 34_000];

const { altitudeFt, windDirDeg, windKt, tempC } = windLevelSchema.shape;
const FIELDS = [
  [
    { name: 'altitudeFt', label: 'Altitude', quantity: 'altitude', rule: altitudeFt.min(0) },
    { name: 'tempC', label: 'Temperature', quantity: 'temperature', rule: tempC.unwrap().unwrap() },
  ],
  [
    { name: 'windDirDeg', label: 'From, true', quantity: 'angle', rule: windDirDeg },
    { name: 'windKt', label: 'Speed', quantity: 'speed', rule: windKt },
  ],
] as const;

interface Draft {
  key: number;
  values: Partial<WindLevel>;
  /** The fields whose text is not an allowed figure. */
  faults: Partial<Record<keyof WindLevel, boolean>>;
}

const toDrafts = (levels: readonly Partial<WindLevel>[], firstKey = 0): Draft[] =>
  levels.map((values, index) => ({ key: firstKey + index, values, faults: {} }));

interface WindsSheetProps {
  /** It stays mounted while closed, so that a stray tap loses no typing. */
  open: boolean;
  winds: WindLevel[] | undefined;
  forecast: AirField;
  /** No winds returns to the forecast. */
  onSave: (winds: WindLevel[] | undefined) => void;
  onClose: () => void;
}

/** One column of winds, typed by the pilot, that replaces the forecast along the whole route. */
export function WindsSheet({ open, winds, forecast, onSave, onClose }: WindsSheetProps) {
  const [drafts, setDrafts] = useState(() => toDrafts(winds?.length ? winds : [{}]));
  const [tried, setTried] = useState(false);
  if (!open) return null;
  const nextKey = Math.max(...drafts.map((draft) => draft.key)) + 1;
  const isBlank = drafts.every((draft) => Object.keys(draft.values).length === 0);

  function errorOf(draft: Draft, name: keyof WindLevel): string | undefined {
    const value = draft.values[name];
    if (value == null) return name === 'tempC' ? undefined : 'Enter a number';
    const repeated =
      name === 'altitudeFt' && drafts.find((each) => each.values[name] === value) !== draft;
    return repeated ? 'Already listed' : undefined;
  }

  function finish(levels: WindLevel[] | undefined) {
    onSave(levels);
    onClose();
  }

  function save() {
    setTried(true);
    const faulty = drafts.some((draft) =>
      FIELDS.flat().some(({ name }) => draft.faults[name] || errorOf(draft, name)),
    );
    if (faulty) return;
    const levels = drafts.map((draft) => draft.values as WindLevel);
    finish(levels.sort((a, b) => a.altitudeFt - b.altitudeFt));
  }

  const edit = ({ key }: Draft, name: keyof WindLevel, value: number | undefined, valid: boolean) =>
    setDrafts((all) =>
      all.map((draft) =>
        draft.key === key
          ? {
              key,
              values: { ...draft.values, [name]: value },
              faults: { ...draft.faults, [name]: !valid },
            }
          : draft,
      ),
    );

  return (
    <Sheet
      title="Winds aloft"
      onClose={onClose}
      footer={
        <>
          <Action kind="primary" label="Use these winds" onPress={save} />
          {winds && (
            <Action kind="quiet" label="Remove typed winds" onPress={() => finish(undefined)} />
          )}
        </>
      }
    >
      <Words tone="note">
        These replace the forecast along the whole route. The lowest and highest hold below and
        above. With no temperature, ISA is assumed.
      </Words>
      {forecast.source === 'forecast' && isBlank && (
        <Action
          label="Start from the forecast’s mean"
          onPress={() => setDrafts(toDrafts(meanWinds(forecast, FORECAST_LEVELS_FT), nextKey))}
        />
      )}
      {drafts.map((draft, index) => (
        <Stack key={draft.key} gap="sm">
          <Row>
            <Grow>
              <Words size="label">{`Wind ${index + 1}`}</Words>
            </Grow>
            {drafts.length > 1 && (
              <IconAction
                label={`Remove wind ${index + 1}`}
                icon="trash-can-outline"
                onPress={() => setDrafts(drafts.filter((each) => each !== draft))}
              />
            )}
          </Row>
          {FIELDS.map((pair) => (
            <Row key={pair[0].name} style={styles.pair}>
              {pair.map(({ name, label, quantity, rule }) => (
                <Grow key={name}>
                  <QuantityField
                    label={label}
                    aria-label={`Wind ${index + 1}: ${label}`}
                    quantity={quantity}
                    optional={name === 'tempC'}
                    min={rule.minValue!}
                    max={rule.maxValue!}
                    value={draft.values[name] ?? undefined}
                    error={tried ? errorOf(draft, name) : undefined}
                    onChange={(value, valid) => edit(draft, name, value, valid)}
                  />
                </Grow>
              ))}
            </Row>
          ))}
        </Stack>
      ))}
      {drafts.length < MAX_TYPED_WINDS && (
        <Action
          icon="plus"
          label="Add an altitude"
          onPress={() => setDrafts([...drafts, ...toDrafts([{}], nextKey)])}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

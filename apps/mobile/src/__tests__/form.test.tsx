import { render, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@turboprop/domain';
import { PaperProvider } from 'react-native-paper';
import { z } from 'zod';
import { Action } from '../components/action.tsx';
import { optionalFigure, typedFigure, useForm } from '../components/form.ts';
import { NumberField } from '../components/number-field.tsx';
import { lightTheme } from '../theme/theme.ts';
import { tap, type } from './support/render-app.tsx';

const METRIC = { ...DEFAULT_SETTINGS.units, weight: 'kg' };
const schema = z.object({
  weightLb: typedFigure('weight', METRIC, { min: 0, max: 500, kept: 170.04 }),
  oatC: optionalFigure('temperature', METRIC, { min: -60 }),
});

function Fields({ onSubmit }) {
  const form = useForm({ initial: { weightLb: '77.1', oatC: '' }, schema, onSubmit });
  return (
    <>
      <NumberField label="Weight" {...form.field('weightLb')} />
      <NumberField label="Temperature" {...form.field('oatC')} />
      <Action label="Save" onPress={form.submitForm} />
    </>
  );
}

function open() {
  const saved = jest.fn();
  render(
    <PaperProvider theme={lightTheme}>
      <Fields onSubmit={saved} />
    </PaperProvider>,
  );
  return saved;
}

test('an untouched figure is not rounded, and a blank optional one is left out', async () => {
  const saved = open();
  await tap('Save');
  expect(saved).toHaveBeenCalledWith({ weightLb: 170.04, oatC: undefined });
  expect(screen.getByText('kg')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Change sign: Temperature' })).toBeTruthy();
});

test('errors wait for a submit, name the limit in the units shown, and clear when mended', async () => {
  const saved = open();
  await type('Weight', '300');
  await type('Temperature', 'warm');
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('Save');
  expect(screen.getByText(/^Must be at most 226\skg/)).toBeTruthy();
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(saved).not.toHaveBeenCalled();

  await type('Weight', '100');
  await type('Temperature', '-5');
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('Save');
  expect(saved).toHaveBeenCalledWith({ weightLb: expect.closeTo(220.46, 2), oatC: -5 });
});

import { findCalculator } from '@turboprop/calculators';
import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { CalculatorListScreen } from './calculator-list-screen.tsx';
import { CalculatorScreen } from './calculator-screen.tsx';
import { HistoryScreen } from './history-screen.tsx';
import { SavedCalculationScreen } from './saved-calculation-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    /** `savedId` starts the form from the inputs of a saved calculation. */
    Calculator: { kind: string; mode?: string; savedId?: string };
    History: undefined;
    SavedCalculation: { id: string };
  }
}

export const calculatorsScreens: ScreenSpec[] = [
  defineScreen({
    name: 'Calculators',
    path: 'calculators',
    title: 'Calculators',
    component: CalculatorListScreen,
  }),
  defineScreen({
    name: 'Calculator',
    path: 'calculators/:kind',
    title: 'Calculator',
    component: CalculatorScreen,
    lock({ kind }) {
      const calculator = findCalculator(kind);
      if (!calculator || calculator.group === 'converter') return undefined;
      return { title: calculator.title, description: `${calculator.summary}.` };
    },
  }),
  defineScreen({ name: 'History', path: 'history', title: 'History', component: HistoryScreen }),
  defineScreen({
    name: 'SavedCalculation',
    path: 'history/:id',
    title: 'Saved result',
    component: SavedCalculationScreen,
  }),
];

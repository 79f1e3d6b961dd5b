import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { ImportScreen } from './import/import-screen.tsx';
import { TableScreen } from './table-screen.tsx';
import { TableSetScreen } from './table-set-screen.tsx';
import { TableSetsScreen } from './table-sets-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    TableSet: { id: string };
    /** `slot` is a `slotKey`. */
    SetTable: { id: string; slot: string };
    /** Without a slot, the file says which table it holds. */
    TableImport: { id: string; slot?: string };
  }
}

export const tableSetsScreens: ScreenSpec[] = [
  defineScreen({
    name: 'TableSets',
    path: 'tables',
    title: 'Your manual’s tables',
    component: TableSetsScreen,
  }),
  defineScreen({
    name: 'TableSet',
    path: 'tables/:id',
    title: 'Table set',
    component: TableSetScreen,
  }),
  defineScreen({
    name: 'SetTable',
    path: 'tables/:id/table',
    title: 'Table',
    component: TableScreen,
  }),
  defineScreen({
    name: 'TableImport',
    path: 'tables/:id/import',
    title: 'Import a table',
    component: ImportScreen,
  }),
];

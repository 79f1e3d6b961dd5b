import { SHARED_REPORT_PATH } from '@turboprop/report';
import { defineScreen, type ScreenSpec } from '../../navigation/routes.ts';
import { ReportScreen } from './report-screen.tsx';
import { ReportsScreen } from './reports-screen.tsx';
import { SharedReportScreen } from './shared-report-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    SharedReport: { token: string };
  }
}

export const reportsScreens: ScreenSpec[] = [
  defineScreen({ name: 'Reports', path: 'reports', title: 'Reports', component: ReportsScreen }),
  defineScreen({
    name: 'Report',
    path: 'reports/:id',
    title: 'Flight Report',
    component: ReportScreen,
  }),
  defineScreen({
    name: 'SharedReport',
    path: `${SHARED_REPORT_PATH}/:token`,
    title: 'Shared report',
    component: SharedReportScreen,
    open: true,
  }),
];

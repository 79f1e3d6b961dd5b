import type { ReportTable } from '@turboprop/domain';
import { showLog } from '@turboprop/report';
import { DataTable } from '../../components/data-table.tsx';
import { useUnits } from '../../hooks/use-settings.ts';

/** In proportion to what each column holds, so that all eight fit 360 pt. */
const WIDTHS = [55, 28, 36, 52, 30, 34, 42, 42];

export function NavLogTable({ table }: { table: ReportTable }) {
  const { columns, rows } = showLog(table, useUnits());
  const sized = columns.map((title, index) => ({ title, flex: WIDTHS[index] }));
  return <DataTable dense columns={sized} rows={rows} />;
}

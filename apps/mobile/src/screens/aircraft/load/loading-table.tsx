import type { ReportLoading, UnitPrefs } from '@turboprop/domain';
import { showLoading } from '@turboprop/report';
import { DataTable } from '../../../components/data-table.tsx';

const WIDTHS = [1.6, 1, 1, 1.45];

export function LoadingTable({
  balance,
  units,
}: {
  balance: Pick<ReportLoading, 'items' | 'points'>;
  units: UnitPrefs;
}) {
  const { columns, rows } = showLoading(balance, units);
  return (
    <DataTable
      columns={columns.map((title, index) => ({ title, flex: WIDTHS[index] }))}
      rows={rows}
    />
  );
}

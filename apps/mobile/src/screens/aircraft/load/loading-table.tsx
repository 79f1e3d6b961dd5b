import { balanceTable, type Balance } from '@turboprop/calculators';
import type { UnitPrefs } from '@turboprop/domain';
import { DataTable } from '../../../components/data-table.tsx';

export function LoadingTable({
  balance,
  units,
}: {
  balance: Pick<Balance, 'items' | 'points'>;
  units: UnitPrefs;
}) {
  const table = balanceTable(balance, units);
  return (
    <DataTable
      columns={[
        { title: 'Item', flex: 1.6 },
        { title: `Weight (${table.units.weight})` },
        { title: `Arm or CG (${table.units.arm})` },
        { title: `Moment (${table.units.moment})`, flex: 1.45 },
      ]}
      rows={table.rows.map(({ label, weight, arm, moment, total }) => ({
        cells: [label, weight, arm, moment],
        strong: Boolean(total),
        tone: total?.withinLimits === false ? 'danger' : undefined,
      }))}
    />
  );
}

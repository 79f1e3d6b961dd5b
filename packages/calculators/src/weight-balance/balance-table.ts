import { formatNumber, quantityParts, scaleOf } from '@turboprop/aero';
import type { ReportLoading, UnitPrefs } from '@turboprop/domain';
import type { LoadingPoint } from './balance.ts';
import { armDigits } from './flags.ts';
import { POINT_LABELS } from './limits.ts';

/** A line of the loading table, ready to show. A figure that is not charted reads "—". */
interface BalanceRow {
  label: string;
  weight: string;
  arm: string;
  moment: string;
  /** On the four totals, whose `arm` is the CG. */
  total?: { macPct: string; withinLimits: boolean };
}

interface BalanceTable {
  units: { weight: string; arm: string; moment: string };
  rows: BalanceRow[];
}

const UNCHARTED = '—';

/** The figures of a loading point, in the pilot's units. */
export function pointFigures(point: LoadingPoint, units: UnitPrefs) {
  const round = point.weightLb > point.maxLb ? 'up' : 'nearest';
  const arm = scaleOf('arm', units);
  return {
    weight: quantityParts(point.weightLb, 'weight', units, { round }).value,
    cg:
      point.cgIn === null
        ? UNCHARTED
        : formatNumber(arm.show(point.cgIn), { digits: armDigits(point.cgDigits, units) }),
    cgUnit: arm.unit,
    macPct: point.macPct === null ? UNCHARTED : formatNumber(point.macPct, { digits: 1 }),
  };
}

/** Each item, then the fuel added and burned, with a total at each loading point. */
export function balanceTable(
  { items, points }: Pick<ReportLoading, 'items' | 'points'>,
  units: UnitPrefs,
): BalanceTable {
  const moment = (lbIn: number | null) =>
    lbIn === null ? UNCHARTED : quantityParts(lbIn, 'moment', units).value;
  const row = (label: string, weightLb: number, momentLbIn: number | null): BalanceRow => ({
    label,
    weight: quantityParts(weightLb, 'weight', units).value,
    arm: momentLbIn === null ? UNCHARTED : quantityParts(momentLbIn / weightLb, 'arm', units).value,
    moment: moment(momentLbIn),
  });
  const total = (point: LoadingPoint): BalanceRow => {
    const { weight, cg, macPct } = pointFigures(point, units);
    return {
      label: POINT_LABELS[point.name],
      weight,
      arm: cg,
      moment: moment(point.momentLbIn),
      total: { macPct, withinLimits: point.withinLimits },
    };
  };
  const fuelRows = (label: string, from: LoadingPoint, to: LoadingPoint): BalanceRow[] => {
    if (to.fuelLb === from.fuelLb) return [total(to)];
    const change =
      to.momentLbIn === null || from.momentLbIn === null ? null : to.momentLbIn - from.momentLbIn;
    return [row(label, to.fuelLb - from.fuelLb, change), total(to)];
  };

  return {
    units: {
      weight: units.weight,
      arm: scaleOf('arm', units).unit,
      moment: scaleOf('moment', units).unit,
    },
    rows: [
      ...items.map(({ label, weightLb, armIn }) => row(label, weightLb, weightLb * armIn)),
      total(points.zeroFuel),
      ...fuelRows('Fuel', points.zeroFuel, points.ramp),
      ...fuelRows('Taxi fuel', points.ramp, points.takeoff),
      ...fuelRows('Trip fuel', points.takeoff, points.landing),
    ],
  };
}

import type { Selectors, TableKind } from '@turboprop/domain';
import type { Conditions, OutputOf, Performance } from '@turboprop/tables';

/** One reading, with NaN for each output where the chart refuses. */
export const read =
  <K extends TableKind>(kind: K, output: OutputOf<K>, selectors: Selectors, at: Conditions) =>
  (performance: Performance): number => {
    const reading = performance.chart(kind, { antiIce: false, ...selectors }).lookUp(at);
    return reading.success ? reading.data.values[output] : NaN;
  };

/** A runway distance through its chain: the still-air table, then slope, then wind. */
export const readRunway =
  <K extends 'takeoff' | 'landing'>(
    kind: K,
    output: OutputOf<K>,
    selectors: Selectors,
    at: Conditions,
  ) =>
  (performance: Performance): number =>
    ([`${kind}Slope`, `${kind}Wind`] as const).reduce(
      (referenceFt, correction) =>
        read<'takeoffSlope' | 'takeoffWind' | 'landingSlope' | 'landingWind'>(
          correction,
          'correctedFt',
          selectors,
          { slopePct: 0, headwindKt: 0, ...at, referenceFt },
        )(performance),
      read(kind, output, selectors, at)(performance),
    );

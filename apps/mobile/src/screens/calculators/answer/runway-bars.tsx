import { FIGURE, formatCell, type RunwayBar } from '@turboprop/calculators';
import type { UnitPrefs } from '@turboprop/domain';
import { Line, Rect } from 'react-native-svg';
import { Grow, Row, Stack } from '../../../components/layout.tsx';
import { Drawing } from '../../../components/plot.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { usePalette, useTone } from '../../../theme/theme.ts';

const HEIGHT = 26;

function describeBar({ requiredFt, availableFt }: RunwayBar, units: UnitPrefs): string {
  const available = formatCell(FIGURE.runwayAvailable(availableFt), units);
  if (!requiredFt) return `${available} available`;
  const required = formatCell(FIGURE.runwayRequired(requiredFt), units);
  // Rounded up, a distance that just fits would read as longer than the runway.
  const figureOf = (text: string) => Number(text.replace(/\D/g, ''));
  const justFits = requiredFt <= availableFt && figureOf(required) > figureOf(available);
  return justFits ? `Needs all ${available}` : `${required} of ${available} available`;
}

function Bar({ bar, longestFt, bare }: { bar: RunwayBar; longestFt: number; bare?: boolean }) {
  const { label, requiredFt, availableFt, level, note } = bar;
  const units = useUnits();
  const { raised, outline, text } = usePalette();
  const { strong } = useTone(level ?? 'accent');
  const summary = describeBar(bar, units);
  return (
    <Stack gap="xs">
      {!bare && (
        <Row>
          <Grow>
            <Words size="strong">{label}</Words>
          </Grow>
          <Words size="small">{summary}</Words>
        </Row>
      )}
      <Drawing label={`${label}: ${summary}`} height={HEIGHT}>
        {(width) => {
          const x = (ft: number) => (ft / longestFt) * (width - 2);
          const end = x(availableFt);
          const middle = HEIGHT / 2;
          return (
            <>
              <Rect y={2} width={end} height={HEIGHT - 4} rx={2} fill={raised} />
              <Line x2={end} y1={middle} y2={middle} stroke={outline} strokeDasharray="8 6" />
              <Rect y={middle - 5} width={x(requiredFt ?? 0)} height={10} rx={2} fill={strong} />
              <Line x1={end} x2={end} y2={HEIGHT} stroke={text} strokeWidth={2} />
            </>
          );
        }}
      </Drawing>
      <Words size="small" tone={bare ? undefined : level}>
        {bare ? summary : note}
      </Words>
    </Stack>
  );
}

/** Distance required along the distance available, all to one scale. `bare` leaves out the words. */
export function RunwayBars({ bars, bare }: { bars: RunwayBar[]; bare?: boolean }) {
  const longestFt = Math.max(...bars.flatMap((bar) => [bar.availableFt, bar.requiredFt ?? 1]));
  return bars.map((bar, index) => <Bar key={index} bar={bar} longestFt={longestFt} bare={bare} />);
}

import { formatDuration } from '@turboprop/aero';
import {
  highestLevelFt,
  isFileable,
  leadingFlight,
  levelName,
  stayingFlight,
  type Flight,
} from '@turboprop/planner';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE, usePalette, useWide } from '../../theme/theme.ts';
import { fuelUsed, hoursAndMinutes, isSameChoice, windWords } from './figures.ts';
import type { LevelProps } from './tool-props.ts';

/** On a phone the ladder keeps to the levels nearest the answer. The list has the rest. */
const PHONE_RUNGS = 7;

function Bar({ share, color, text }: { share: number; color: string; text: string }) {
  return (
    <View style={styles.measure}>
      <Words size="small" style={{ color: usePalette().text }}>
        {text}
      </Words>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
    </View>
  );
}

/** The levels that can be filed, highest first, with bars from zero for time and fuel. */
export function LevelLadder({ trip, ranking, choice, onChoose }: LevelProps) {
  const { accent, accentSoft, outline, raised } = usePalette();
  const { survey, units } = trip;
  const wide = useWide();
  const lead = leadingFlight(ranking);
  const stay = stayingFlight(ranking);
  const shown = choice ?? lead;
  const flown =
    ranking.noLevel?.code === 'tankCapacity'
      ? []
      : [...ranking.options, ...ranking.short, ...(stay ? [stay] : [])];
  const pinned = flown.filter(
    (flight) => flight === lead || flight === stay || isSameChoice(flight, choice),
  );
  const centreFt = (lead ?? stay)?.altitudeFt ?? highestLevelFt(trip);
  const gap = ({ altitudeFt }: Flight) => Math.abs(altitudeFt - centreFt);
  const rungs = [
    ...new Set([...pinned, ...flown.filter(isFileable).sort((a, b) => gap(a) - gap(b))]),
  ]
    .slice(0, wide ? undefined : PHONE_RUNGS)
    .sort((a, b) => b.altitudeFt - a.altitudeFt);
  const most = (figure: 'timeMin' | 'fuelLb') => Math.max(...rungs.map((flight) => flight[figure]));
  if (rungs.length === 0) {
    return (
      <Words tone="note" style={styles.none}>
        No level that you can file works for this trip.
      </Words>
    );
  }

  return (
    <>
      <View aria-hidden style={[styles.rung, styles.titles]}>
        <Words size="small" style={styles.level}>
          Level
        </Words>
        <Words size="small" style={styles.measure}>
          Time
        </Words>
        <Words size="small" style={styles.measure}>{`Fuel, ${units.weight}`}</Words>
        <Words size="small" style={styles.wind}>
          Wind
        </Words>
      </View>
      <View role="radiogroup" aria-label="Levels, highest first">
        {rungs.map((flight) => {
          const level = levelName(survey, flight.altitudeFt);
          const short = trip.fuelLb - flight.marginLb > (trip.loadableLb ?? trip.fuelLb);
          const inView = isSameChoice(flight, shown);
          const burn = fuelUsed(flight.fuelLb, units);
          const wind = windWords(flight.headwindKt);
          const mark = short
            ? 'Short of fuel'
            : flight === stay
              ? 'Now'
              : flight === lead
                ? survey.aloft
                  ? 'Best'
                  : 'To file'
                : undefined;
          const color = inView && !short ? accent : outline;
          return (
            <Tap
              key={flight.altitudeFt}
              role="radio"
              aria-checked={inView}
              aria-disabled={short}
              aria-label={[
                level,
                mark,
                formatDuration(flight.timeMin),
                `${burn.value} ${burn.unit}`,
                wind.full,
              ]
                .filter(Boolean)
                .join(', ')}
              onPress={() => !short && onChoose(flight)}
              style={[
                styles.rung,
                { borderTopColor: raised },
                inView && { backgroundColor: accentSoft },
              ]}
            >
              <View style={styles.level}>
                <Words size="strong" tone={inView ? 'accent' : undefined}>
                  {level}
                </Words>
                {mark && (
                  <Words size="small" tone={short ? 'danger' : undefined} style={styles.mark}>
                    {mark}
                  </Words>
                )}
              </View>
              <Bar
                share={flight.timeMin / most('timeMin')}
                color={color}
                text={hoursAndMinutes(flight.timeMin)}
              />
              <Bar share={flight.fuelLb / most('fuelLb')} color={color} text={burn.value} />
              <Words size="small" style={styles.wind}>
                {wind.brief}
              </Words>
            </Tap>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rung: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
  },
  titles: { borderTopWidth: 0 },
  level: { flex: 1, minWidth: 76 },
  mark: { fontSize: 12, lineHeight: 14 },
  measure: { flex: 1.2, gap: 2 },
  bar: { height: 6, borderRadius: 3 },
  wind: { minWidth: 36, textAlign: 'right' },
  none: { padding: SPACE.lg, paddingTop: 0 },
});

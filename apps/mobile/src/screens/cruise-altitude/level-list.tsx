import { formatDuration, formatNumber } from '@turboprop/aero';
import {
  describeTag,
  isFileable,
  leadingFlight,
  levelName,
  type Flight,
  type Trip,
} from '@turboprop/planner';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Toggle } from '../../components/choice.tsx';
import { Tag } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { SPACE, usePalette } from '../../theme/theme.ts';
import {
  fuelLeft,
  fuelUsed,
  hoursAndMinutes,
  isSameChoice,
  scoreChange,
  windWords,
} from './figures.ts';
import { LevelTags } from './level-tags.tsx';
import type { LevelProps } from './tool-props.ts';

/** Text scaled beyond this no longer fits six columns, so each level becomes a sentence. */
const LARGEST_COLUMN_TEXT = 1.15;
const COLUMN_WIDTHS = [1.5, 0.9, 1.05, 1.05, 0.95, 1.15];

const column = (index: number) =>
  ({ flex: COLUMN_WIDTHS[index], textAlign: index === 0 ? 'left' : 'right' }) as const;

interface LevelRowProps {
  flight: Flight;
  /** The lowest score shown. */
  best: Flight;
  marks: string[];
  trip: Trip;
  chosen: boolean;
  inColumns: boolean;
  onChoose: (flight: Flight) => void;
}

function LevelRow({ flight, best, marks, trip, chosen, inColumns, onChoose }: LevelRowProps) {
  const { accent, accentSoft, outline, raised } = usePalette();
  const { units } = trip;
  const level = levelName(trip.survey, flight.altitudeFt);
  const burn = fuelUsed(flight.fuelLb, units);
  const left = fuelLeft(flight.landingFuelLb, units);
  const wind = windWords(flight.headwindKt);
  const behind = scoreChange(flight.score - best.score);
  const score = flight === best ? formatNumber(best.score) : behind === '0' ? 'Tie' : behind;
  const figures = [
    formatDuration(flight.timeMin),
    `${burn.value} ${burn.unit}`,
    `lands with ${left.value} ${left.unit}`,
    wind.full,
    `score ${score}`,
  ];
  const spoken = [
    level,
    ...marks,
    ...figures,
    ...flight.tags.map((tag) => describeTag(tag, trip.air).message),
  ];
  const cells = [level, hoursAndMinutes(flight.timeMin), burn.value, left.value, wind.brief, score];

  return (
    <Tap
      role="radio"
      aria-label={spoken.join(', ')}
      aria-checked={chosen}
      onPress={() => onChoose(flight)}
      style={[styles.row, { borderTopColor: raised }, chosen && { backgroundColor: accentSoft }]}
    >
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={chosen ? accent : outline}
      />
      <Stack gap="xs" style={styles.fill}>
        {inColumns ? (
          <View style={styles.cells}>
            {cells.map((cell, index) => (
              <Words
                key={index}
                size={index === 0 ? 'strong' : 'body'}
                style={[styles.cell, column(index)]}
              >
                {cell}
              </Words>
            ))}
          </View>
        ) : (
          <Words>
            <Words size="strong">{level}</Words> {figures.join(', ')}
          </Words>
        )}
        {marks.length + flight.tags.length > 0 && (
          <Row wrap gap="xs">
            {marks.map((mark) => (
              <Tag key={mark} label={mark} tone={mark === 'Recommended' ? 'good' : 'note'} />
            ))}
            <LevelTags trip={trip} flight={flight} />
          </Row>
        )}
      </Stack>
    </Tap>
  );
}

/** Every level that keeps the reserve, best first. The lowest score shown has the only badge. */
export function LevelList({ trip, ranking, choice, onChoose }: LevelProps) {
  const { units } = trip;
  const update = useUpdateSettings();
  const { error, run } = useTask();
  const filtered = useSettings().onlyFileableLevels ?? false;
  const inColumns = useWindowDimensions().fontScale <= LARGEST_COLUMN_TEXT;
  const listed = filtered ? ranking.options.filter(isFileable) : ranking.options;
  const hasLeast = (flight: Flight, figure: 'timeMin' | 'fuelLb') =>
    listed.every((other) => flight[figure] <= other[figure]);
  const marksOf = (flight: Flight) => [
    ...(flight === listed[0] ? ['Recommended'] : []),
    ...(flight === ranking.toFile ? ['To file'] : []),
    ...(hasLeast(flight, 'timeMin') ? ['Fastest'] : []),
    ...(hasLeast(flight, 'fuelLb') ? ['Least fuel'] : []),
  ];
  const titles = [
    'Level',
    'Time\nh:min',
    `Fuel\n${units.weight}`,
    `Lands\n${units.weight}`,
    'Wind\nkt',
    'Score',
  ];

  return (
    <>
      <Stack gap="xs" style={styles.filter}>
        <Toggle
          label="Only levels I can file"
          value={filtered}
          onChange={(onlyFileableLevels) => run(() => update({ onlyFileableLevels }))}
        />
        {error && <FailureBanner error={error} />}
      </Stack>
      {inColumns && (
        <View aria-hidden style={[styles.cells, styles.header]}>
          {titles.map((title, index) => (
            <Words key={index} size="small" style={column(index)}>
              {title}
            </Words>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label="Cruise level">
        {listed.map((flight) => (
          <LevelRow
            key={flight.altitudeFt}
            flight={flight}
            best={listed[0]!}
            marks={marksOf(flight)}
            trip={trip}
            chosen={isSameChoice(flight, choice ?? leadingFlight(ranking))}
            inColumns={inColumns}
            onChoose={onChoose}
          />
        ))}
      </View>
      <Stack gap="xs" style={styles.footer}>
        {listed.length === 0 && (
          <Words tone="note">No level that you can file works for this trip.</Words>
        )}
        <Words size="small">
          The score is fuel in lb plus 10 for each minute, and the lowest wins; the others show how
          far behind they are. Wind is the cruise’s mean head (H) or tail (T) component.
        </Words>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cells: { flexDirection: 'row' },
  cell: { fontSize: 14 },
  header: {
    alignItems: 'flex-end',
    padding: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.md + 20 + SPACE.sm,
  },
  row: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderTopWidth: 1 },
  filter: { paddingHorizontal: SPACE.lg },
  footer: { padding: SPACE.lg, paddingTop: SPACE.xs },
});

import { formatDuration, formatLevel, formatNumber } from '@turboprop/aero';
import type { CruiseChoice, UnitPrefs } from '@turboprop/domain';
import {
  describeAssignable,
  isAssignable,
  LEVEL_TAGS,
  type Flight,
  type Highlights,
  type Ranking,
  type Trip,
} from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Action, Tap } from '../../components/action.tsx';
import { Toggle } from '../../components/choice.tsx';
import { Tag } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row, Section, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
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

const FIRST_ROWS = 6;
/** Text scaled beyond this no longer fits six columns, so each level becomes a sentence. */
const LARGEST_COLUMN_TEXT = 1.15;
const COLUMN_WIDTHS = [1.5, 0.9, 1.05, 1.05, 0.95, 1.15];

const column = (index: number) =>
  ({ flex: COLUMN_WIDTHS[index], textAlign: index === 0 ? 'left' : 'right' }) as const;

interface LevelRowProps {
  flight: Flight;
  highlights: Highlights;
  units: UnitPrefs;
  chosen: boolean;
  inColumns: boolean;
  onChoose: (flight: Flight) => void;
}

function LevelRow({ flight, highlights, units, chosen, inColumns, onChoose }: LevelRowProps) {
  const { accent, accentSoft, outline, raised } = usePalette();
  const { best, fastest, leastFuel } = highlights;
  const level = formatLevel(flight.altitudeFt);
  const burn = fuelUsed(flight.fuelLb, units);
  const left = fuelLeft(flight.landingFuelLb, units);
  const wind = windWords(flight.headwindKt);
  const behind = scoreChange(flight.score - best.score);
  const score = flight === best ? formatNumber(best.score) : behind === '0' ? 'Tie' : behind;
  const marks = [
    ...(flight === best ? ['Recommended'] : []),
    ...(flight === fastest ? ['Fastest'] : []),
    ...(flight === leastFuel ? ['Least fuel'] : []),
  ];
  const figures = [
    formatDuration(flight.timeMin),
    `${burn.value} ${burn.unit}`,
    `lands with ${left.value} ${left.unit}`,
    wind.full,
    `score ${score}`,
  ];
  const spoken = [level, ...marks, ...figures, ...flight.tags.map((tag) => LEVEL_TAGS[tag])];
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
            <LevelTags flight={flight} />
          </Row>
        )}
      </Stack>
    </Tap>
  );
}

interface LevelListProps {
  trip: Trip;
  ranking: Ranking;
  highlights: Highlights;
  assignableOnly: boolean;
  onFilter: (assignableOnly: boolean) => void;
  choice: CruiseChoice | undefined;
  onChoose: (flight: Flight) => void;
}

/** The levels, best first. The short list always has the chosen level and those worth pointing out. */
export function LevelList(props: LevelListProps) {
  const { trip, ranking, highlights, assignableOnly, onFilter, choice, onChoose } = props;
  const [showAll, setShowAll] = useState(false);
  const { units } = trip;
  const inColumns = useWindowDimensions().fontScale <= LARGEST_COLUMN_TEXT;
  const isChosen = (flight: Flight) => isSameChoice(flight, choice);
  const listed = ranking.options.filter(
    (flight) => !assignableOnly || isAssignable(flight) || isChosen(flight),
  );
  const notable = Object.values(highlights);
  const brief = listed.filter(
    (flight, place) => place < FIRST_ROWS || isChosen(flight) || notable.includes(flight),
  );
  const titles = [
    'Level',
    'Time\nh:min',
    `Fuel\n${units.weight}`,
    `Lands\n${units.weight}`,
    'Wind\nkt',
    'Score',
  ];

  return (
    <Section flush label="Levels, best first">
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
        {(showAll ? listed : brief).map((flight) => (
          <LevelRow
            key={flight.altitudeFt}
            flight={flight}
            highlights={highlights}
            units={units}
            chosen={isChosen(flight)}
            inColumns={inColumns}
            onChoose={onChoose}
          />
        ))}
      </View>
      <Stack gap="xs" style={styles.footer}>
        {listed.length === 0 && (
          <Words tone="note">No level that you can file works for this trip.</Words>
        )}
        {brief.length < listed.length && (
          <Action
            kind="quiet"
            label={showAll ? 'Show fewer levels' : `Show all ${listed.length} levels`}
            onPress={() => setShowAll(!showAll)}
          />
        )}
        <Toggle
          label="Only levels I can file"
          detail={`Shows the ${describeAssignable(trip)}`}
          value={assignableOnly}
          onChange={onFilter}
        />
        <Words size="small">
          The score is fuel in lb plus 10 for each minute, and the lowest wins; the others show how
          far behind they are. Wind is the cruise’s mean head (H) or tail (T) component.
        </Words>
      </Stack>
    </Section>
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
  footer: { padding: SPACE.lg, paddingTop: SPACE.xs },
});

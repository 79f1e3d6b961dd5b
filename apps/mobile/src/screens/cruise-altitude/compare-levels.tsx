import {
  bestChange,
  describeBreakEven,
  describeDifference,
  findBreakEven,
  isFileable,
  keepsReserve,
  leadingFlight,
  levelName,
  stayingFlight,
  type Flight,
  type Ranking,
} from '@turboprop/planner';
import { useMemo, useState } from 'react';
import { IconAction } from '../../components/action.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { windWords } from './figures.ts';
import { LevelTags } from './level-tags.tsx';
import type { LevelProps } from './tool-props.ts';

type Pair = [Flight, Flight];

/** The levels that keep the reserve. In flight the present one may lie between those of the list. */
function levelsOf(ranking: Ranking): Flight[] {
  const stay = stayingFlight(ranking);
  return [...new Set([...ranking.options, ...(stay && keepsReserve(stay) ? [stay] : [])])];
}

function Comparison({
  trip,
  ranking,
  first,
}: Pick<LevelProps, 'trip' | 'ranking'> & { first: Pair }) {
  const [asked, setAsked] = useState(first.map((flight) => flight.altitudeFt));
  const levels = levelsOf(ranking).sort((a, b) => a.altitudeFt - b.altitudeFt);
  const pair = first.map(
    (flight, side) => levels.find((each) => each.altitudeFt === asked[side]) ?? flight,
  ) as Pair;
  const [flight, against] = pair;
  const even = useMemo(
    () => findBreakEven(trip, ranking, flight.altitudeFt, against.altitudeFt),
    [trip, ranking, flight, against],
  );
  const name = ({ altitudeFt }: Flight) => levelName(trip.survey, altitudeFt);

  function stepper(label: string, side: 0 | 1) {
    const move = (by: number) => {
      const next = levels[levels.indexOf(pair[side]) + by];
      if (next) setAsked(pair.map((each, index) => (index === side ? next : each).altitudeFt));
    };
    return (
      <Row gap="xs">
        <Grow>
          <Words size="small">{label}</Words>
          <Words size="heading">{`${name(pair[side])} · ${windWords(pair[side].headwindKt).full}`}</Words>
          <Row wrap gap="xs">
            <LevelTags flight={pair[side]} trip={trip} />
          </Row>
        </Grow>
        <IconAction label={`${label}: lower`} icon="chevron-down" onPress={() => move(-1)} />
        <IconAction label={`${label}: higher`} icon="chevron-up" onPress={() => move(1)} />
      </Row>
    );
  }

  return (
    <>
      {stepper('This level', 0)}
      {stepper('Against', 1)}
      <Words aria-live="polite" tone={even ? undefined : 'note'}>
        {even
          ? `${name(flight)} ${describeDifference(against, flight, trip.units)}. ${describeBreakEven(even, trip)}`
          : 'Choose two different levels.'}
      </Words>
    </>
  );
}

/** The wind at which any two levels break even. */
export function CompareLevels({ trip, ranking }: LevelProps) {
  const options = levelsOf(ranking);
  const stay = stayingFlight(ranking);
  const flight = (stay && bestChange(trip, ranking)) ?? leadingFlight(ranking) ?? options[0];
  const others = options.filter((each) => each !== flight);
  const against = others.find((each) => each === stay) ?? others.find(isFileable) ?? others[0];
  if (!flight || !against) return null;
  return (
    <Fold title="Compare two levels" detail="The wind at which they break even">
      <Comparison trip={trip} ranking={ranking} first={[flight, against]} />
    </Fold>
  );
}

import { describeFileable, DIRECTION_RULES } from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Card, Grow, Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { ExcludedLevels } from './excluded-levels.tsx';
import { LevelLadder } from './level-ladder.tsx';
import { LevelList } from './level-list.tsx';
import type { LevelProps } from './tool-props.ts';

/** The ladder, and one tap away the ranked list of every level. */
export function LevelsCard(props: LevelProps) {
  const { trip, ranking } = props;
  const [listed, setListed] = useState(false);
  const rule = trip.cruise.directionRule ?? trip.survey.airspace.rule;
  return (
    <>
      <Card flush>
        <Row gap="xs" style={styles.head}>
          <Grow>
            <Words size="strong" role="heading" aria-level={2}>
              {listed ? 'Levels, best first' : 'Levels you can file'}
            </Words>
            <Words size="small">{`${rule === 'eastOdd' ? 'The' : `${DIRECTION_RULES[rule].name}:`} ${describeFileable(trip)}`}</Words>
          </Grow>
          <Action
            kind="quiet"
            label={listed ? 'Ladder' : 'Ranked list'}
            onPress={() => setListed(!listed)}
          />
        </Row>
        {listed ? <LevelList {...props} /> : <LevelLadder {...props} />}
      </Card>
      {(listed || !ranking.toFile) && <ExcludedLevels excluded={ranking.excluded} trip={trip} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { padding: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
});

import { LEVEL_TAGS, type Flight } from '@turboprop/planner';
import { Tag } from '../../components/figures.tsx';

export function LevelTags({ flight }: { flight: Flight }) {
  return flight.tags.map((tag) => (
    <Tag key={tag} label={LEVEL_TAGS[tag]} tone={tag === 'shortCruise' ? 'note' : 'caution'} />
  ));
}

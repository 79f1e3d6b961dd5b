import { describeTag, type Flight, type Trip } from '@turboprop/planner';
import { Tag } from '../../components/figures.tsx';

export function LevelTags({ flight, trip }: { flight: Flight; trip: Trip }) {
  return flight.tags.map((tag) => {
    const { level, message } = describeTag(tag, trip.air);
    return <Tag key={tag} label={message} tone={level} />;
  });
}

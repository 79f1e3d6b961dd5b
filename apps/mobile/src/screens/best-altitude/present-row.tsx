import { formatGap, formatLevel, formatQuantity, MINUTE_MS } from '@turboprop/aero';
import { PRESENT_LASTS_MIN, type Present } from '@turboprop/flight-plan';
import { Tag } from '../../components/figures.tsx';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { useUnits } from '../../hooks/use-settings.ts';

/** What the pilot gave, and how long ago once that matters. */
export function PresentRow({ present, onPress }: { present: Present; onPress: () => void }) {
  const units = useUnits();
  const { altitudeFt, fuelLb, where, at } = present;
  const ageMs = useNow().getTime() - Date.parse(at);
  const place =
    'place' in where
      ? `over ${where.place.name}`
      : `${formatQuantity(where.toGoNm, 'distance', units)} to go`;
  return (
    <Card flush>
      <ListRow
        icon="airplane-marker"
        title={`${formatLevel(altitudeFt)} · ${formatQuantity(fuelLb, 'weight', units)} · ${place}`}
        trailing={
          ageMs >= PRESENT_LASTS_MIN * MINUTE_MS && (
            <Tag tone="caution" label={`${formatGap(ageMs)} old`} />
          )
        }
        onPress={onPress}
      />
    </Card>
  );
}

import type { PlanEnd, RunwayCondition } from '@turboprop/domain';
import { surfaceChoices } from '@turboprop/flight-plan';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';

interface SurfaceSheetProps {
  end: PlanEnd;
  /** Undefined goes back to the reports. */
  onChoose: (condition?: RunwayCondition) => void;
  onClose: () => void;
}

export function SurfaceSheet({ end, onChoose, onClose }: SurfaceSheetProps) {
  return (
    <Sheet title={`Surface of ${end.airport.icao} runway ${end.runway.ident}`} onClose={onClose}>
      <Card flush>
        {end.condition && (
          <ListRow title="As reported" detail="Follow the briefing" onPress={() => onChoose()} />
        )}
        {surfaceChoices(end.runway).map(({ name, detail, condition }) => (
          <ListRow key={name} title={name} detail={detail} onPress={() => onChoose(condition)} />
        ))}
      </Card>
    </Sheet>
  );
}

import { formatQuantity } from '@turboprop/aero';
import { roomLeft, type Room } from '@turboprop/calculators';
import type { AircraftConfig, Airframe, Load } from '@turboprop/domain';
import { Grow, Row, Section } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

function RoomRow({
  label,
  room: { weightLb, limit, onceBalancedLb },
}: {
  label: string;
  room: Room;
}) {
  const units = useUnits();
  const over = weightLb < -1e-6;
  const amount = formatQuantity(Math.abs(weightLb), 'weight', units, {
    round: over ? 'up' : 'down',
  });
  const figure = over ? `${amount} over` : amount;
  const reason =
    onceBalancedLb === undefined
      ? limit
      : `${limit}. Up to ${formatQuantity(onceBalancedLb, 'weight', units, { round: 'down' })} once the CG is in.`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`Room for ${label.toLowerCase()}: ${figure}. ${reason}`}
    >
      <Grow>
        <Words>{label}</Words>
        <Words size="small">{reason}</Words>
      </Grow>
      <Words size="heading" tone={over ? 'danger' : 'accent'}>
        {figure}
      </Words>
    </Row>
  );
}

export function RoomSection({
  airframe,
  aircraft,
  load,
}: {
  airframe: Airframe;
  aircraft: AircraftConfig;
  load: Load;
}) {
  const { payload, fuel, compartments } = roomLeft(airframe, aircraft, load);
  return (
    <Section label="Room left">
      <RoomRow label="Payload" room={payload} />
      <RoomRow label="Fuel" room={fuel} />
      {airframe.compartments.map(({ zone, label }) => (
        <RoomRow key={zone} label={label} room={compartments[zone]!} />
      ))}
      <Words size="small">Each on its own, with the limit that it reaches first.</Words>
    </Section>
  );
}

import { formatDate } from '@turboprop/domain';
import { setTime } from '@turboprop/flight-plan';
import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { Action } from '../../components/action.tsx';
import { Stat } from '../../components/figures.tsx';
import { Card, Grow, Row, Section } from '../../components/layout.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { trueNow } from '../../services/clock.ts';
import { UtcPicker } from './utc-picker';

const SOON = [
  { label: 'Now', minutes: 0 },
  { label: '+30 min', minutes: 30 },
  { label: '+1 h', minutes: 60 },
  { label: '+3 h', minutes: 180 },
];

const fromNow = (minutes: number) =>
  dayjs(trueNow()).add(minutes, 'minute').startOf('minute').toISOString();

export function TimeStep({ plan: { etd }, onEdit }: PlanProps) {
  const needsFirstTime = useRef(etd === undefined);
  useEffect(() => {
    if (needsFirstTime.current) onEdit(setTime(fromNow(30)));
    needsFirstTime.current = false;
  }, [onEdit]);

  return (
    <>
      <Card>
        <Stat hero label="Departure" value={etd?.slice(11, 16) ?? '––:––'} unit="UTC" />
        <Words tone="note">
          {etd
            ? `${formatDate(etd)} · Device time ${dayjs(etd).format('ddd HH:mm')}`
            : 'Enter a date and a time.'}
        </Words>
      </Card>
      <Section label="Set the time">
        <Row gap="xs">
          {SOON.map(({ label, minutes }) => (
            <Grow key={label} style={{ flexBasis: 'auto' }}>
              <Action label={label} onPress={() => onEdit(setTime(fromNow(minutes)))} />
            </Grow>
          ))}
        </Row>
        <ScrollTarget name="time">
          <UtcPicker value={etd} onChange={(instant) => onEdit(setTime(instant))} />
        </ScrollTarget>
      </Section>
    </>
  );
}

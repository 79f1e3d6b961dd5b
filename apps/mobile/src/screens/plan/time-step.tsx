import { formatDate } from '@turboprop/domain';
import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { Stat } from '../../components/figures.tsx';
import { Card, Grow, Row, Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import type { StepProps } from './plan-edits.ts';
import { UtcPicker } from './utc-picker';

const SOON = [
  { label: 'Now', minutes: 0 },
  { label: '+30 min', minutes: 30 },
  { label: '+1 h', minutes: 60 },
  { label: '+3 h', minutes: 180 },
];

const fromNow = (minutes: number) => dayjs().add(minutes, 'minute').startOf('minute').toISOString();

export function TimeStep({ plan: { etd }, onChange }: StepProps) {
  const needsFirstTime = useRef(etd === undefined);
  useEffect(() => {
    if (needsFirstTime.current) onChange({ etd: fromNow(30) });
    needsFirstTime.current = false;
  }, [onChange]);

  return (
    <>
      <Card>
        <Stat hero label="Departure" value={etd?.slice(11, 16) ?? '––:––'} unit="UTC" />
        <Words tone="note">
          {etd
            ? `${formatDate(etd)}. On this device’s clock: ${dayjs(etd).format('ddd D MMM, HH:mm')}.`
            : 'Enter a date and a time.'}
        </Words>
      </Card>
      <Section label="Set the time">
        <Row gap="xs">
          {SOON.map(({ label, minutes }) => (
            <Grow key={label} style={{ flexBasis: 'auto' }}>
              <Action label={label} onPress={() => onChange({ etd: fromNow(minutes) })} />
            </Grow>
          ))}
        </Row>
        <UtcPicker value={etd} onChange={(instant) => onChange({ etd: instant })} />
      </Section>
      {etd && dayjs().diff(etd, 'minute') > 30 && (
        <Banner
          tone="caution"
          message="This time has passed"
          detail="Current reports and forecasts may not cover it."
        />
      )}
    </>
  );
}

import { formatGap } from '@turboprop/aero';
import { departurePassedFlag } from '@turboprop/flight-plan';
import { Banner } from '../../components/banner.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { clockErrorMs } from '../../services/clock.ts';

interface TimeNoticesProps {
  /** Left out where the screen says itself that the time has passed. */
  etd?: string;
  onChangeTime?: () => void;
}

/** Says so when the departure time has passed, or the device's clock is wrong. */
export function TimeNotices({ etd, onChangeTime }: TimeNoticesProps) {
  const passed = departurePassedFlag(etd, useNow());
  const aheadMs = clockErrorMs();
  return (
    <>
      {aheadMs !== 0 && (
        <Banner
          tone="caution"
          message={`This device’s clock is ${formatGap(aheadMs)} ${aheadMs > 0 ? 'fast' : 'slow'}`}
          detail="This plan uses the server’s time."
        />
      )}
      {passed && (
        <Banner
          tone="danger"
          message={passed.message}
          action={onChangeTime && { label: 'Change the time', onPress: onChangeTime }}
        />
      )}
    </>
  );
}

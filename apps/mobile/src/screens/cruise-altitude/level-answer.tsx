import { flyProfile, leadingFlight, type Flight } from '@turboprop/planner';
import { useMemo, useState, type ReactNode } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner, FlagList } from '../../components/banner.tsx';
import { Card } from '../../components/layout.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import { AnswerCard, Footnotes } from './answer-card.tsx';
import { MinimumAltitudeSheet } from './figure-sheets.tsx';
import { RoutePicture } from './route-picture.tsx';
import type { LevelProps, SetCruise } from './tool-props.ts';
import type { Ranked } from './use-ranked.ts';

interface LevelAnswerProps extends Pick<LevelProps, 'choice' | 'onChoose'> {
  ranked: Ranked;
  onCruise: SetCruise;
  /** The answer's one button. */
  action?: (lead: Flight) => ReactNode;
  /** It follows the picture, or comes first when fuel is what is wrong. */
  fuel?: ReactNode;
  /** The tanks are as the last leg left them. That they are short is no news, and `fuel` says so. */
  unfuelled?: boolean;
}

function NoLevel({ trip, ranking, onCruise }: LevelProps & { onCruise: SetCruise }) {
  const [asking, setAsking] = useState(false);
  const { code, level, message } = ranking.noLevel!;
  const title = trip.survey.aloft ? 'No level to ask for' : 'No level to file';
  if (code !== 'terrain') {
    return (
      <>
        <Banner tone={level} message={title} detail={message} />
        <Footnotes trip={trip} ranking={ranking} />
      </>
    );
  }
  return (
    <Card>
      <Words size="heading" tone="caution">{`${title} yet`}</Words>
      <Words>{message}</Words>
      <Action label="Give the minimum altitude" onPress={() => setAsking(true)} />
      <Footnotes trip={trip} ranking={ranking} />
      {asking && (
        <MinimumAltitudeSheet trip={trip} onCruise={onCruise} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}

/** The first screen: red flags, the answer, and the picture of the level in view. */
export function LevelAnswer({
  ranked,
  onCruise,
  action,
  fuel,
  unfuelled,
  ...choosing
}: LevelAnswerProps) {
  const { trip, ranking: result, ground } = ranked;
  const lead = result.success ? leadingFlight(result.data) : undefined;
  const shown = choosing.choice ?? lead;
  const profile = useMemo(() => shown && flyProfile(trip, shown), [trip, shown]);
  if (!result.success)
    return (
      <>
        <FailureBanner error={result.error} />
        {fuel}
      </>
    );

  const props = { trip, ranking: result.data, ...choosing };
  const flown = profile?.success ? profile.data : undefined;
  // While the fuel is still to be loaded, a level that needs more than the lead's is not short.
  const short =
    lead && flown && trip.fuelLb - flown.flight.marginLb > (trip.loadableLb ?? trip.fuelLb);
  const red = [
    ...result.data.flags,
    ...(short ? flown.flags.filter(({ code }) => code === 'reserve') : []),
  ];
  const fuelFirst = !lead && result.data.noLevel?.code !== 'terrain';
  const dangers = <FlagList flags={red.filter(({ level }) => level === 'danger')} />;
  if (unfuelled && !lead && result.data.noLevel?.code === 'reserve') {
    return (
      <>
        {dangers}
        <ScrollTarget name="level">{fuel}</ScrollTarget>
        <Footnotes trip={trip} ranking={result.data} />
        <RoutePicture trip={trip} ground={ground} profile={flown} />
      </>
    );
  }
  return (
    <>
      {dangers}
      <ScrollTarget name="level">
        {lead ? (
          <AnswerCard {...props} lead={lead} action={action?.(lead)} />
        ) : (
          <NoLevel {...props} onCruise={onCruise} />
        )}
      </ScrollTarget>
      {profile?.success === false && <FailureBanner error={profile.error} />}
      {!fuelFirst && <RoutePicture trip={trip} ground={ground} profile={flown} />}
      {fuel}
      {fuelFirst && <RoutePicture trip={trip} ground={ground} profile={flown} />}
    </>
  );
}

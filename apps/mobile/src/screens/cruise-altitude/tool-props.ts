import type { CruiseChoice, CruiseOptions } from '@turboprop/domain';
import type { Flight, Ranking, Trip } from '@turboprop/planner';

/** What each part of the tool gets once there is a ranking. */
export interface LevelProps {
  trip: Trip;
  ranking: Ranking;
  /** The pilot's own. Until there is one, the leading level stands in. */
  choice: CruiseChoice | undefined;
  onChoose: (flight: Flight) => void;
}

export type SetCruise = (options: Partial<CruiseOptions>) => void;

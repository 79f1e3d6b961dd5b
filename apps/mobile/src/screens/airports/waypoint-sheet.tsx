import { distanceNm, formatQuantity } from '@turboprop/aero';
import type { LatLon, Waypoint } from '@turboprop/domain';
import { formatCoordinates, type Navdata } from '@turboprop/navdata';
import { findWaypoints } from '@turboprop/route';
import { useCallback } from 'react';
import { Sheet } from '../../components/sheet.tsx';
import { useSettings } from '../../hooks/use-settings.ts';
import { NavdataSearch } from './navdata-search.tsx';

interface WaypointSheetProps {
  /** The point before it on the route. */
  near: LatLon;
  nearName?: string;
  title?: string;
  onPick: (waypoint: Waypoint) => void;
  onClose: () => void;
}

const FORMS = 'N41 30 W72 54, 4130N07254W or 41.5, -72.9';

/** Finds a navaid or an airport, or reads a typed position. It closes on a pick. */
export function WaypointSheet(props: WaypointSheetProps) {
  const { near, nearName = 'the last point', onPick, onClose } = props;
  const { units, fixes } = useSettings();
  const find = useCallback(
    (navdata: Navdata, text: string) => findWaypoints(text, near, navdata, fixes),
    [near, fixes],
  );

  function describe(waypoint: Waypoint) {
    const position = formatCoordinates(waypoint);
    const title = waypoint.name ?? position;
    const away = `${formatQuantity(distanceNm(near, waypoint), 'distance', units)} from ${nearName}`;
    return { title, detail: title === position ? away : `${position} · ${away}` };
  }

  return (
    <Sheet tall title={props.title ?? 'Add a waypoint'} onClose={onClose}>
      <NavdataSearch
        label="Navaid, airport or coordinates"
        help={`Type a navaid such as HFD, an airport, or coordinates such as ${FORMS}.`}
        advice={`Named fixes are not in the database: import a file that has them, or type their coordinates, such as ${FORMS}.`}
        find={find}
        describe={describe}
        onPick={(waypoint) => {
          onPick(waypoint);
          onClose();
        }}
      />
    </Sheet>
  );
}

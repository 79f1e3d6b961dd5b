import { formatCount, formatQuantity } from '@turboprop/aero';
import { pointsOf, routeLengths, type ReadRoute } from '@turboprop/route';
import { Banner } from '../../components/banner.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { RouteMap } from './route-map.tsx';
import { SkippedBanner } from './skipped-banner.tsx';

interface RoutePreviewProps {
  route: ReadRoute;
  /** The file that it came from, with only the ends that it gave. */
  file?: ReadRoute;
}

export function RoutePreview({ route, file }: RoutePreviewProps) {
  const units = useUnits();
  const points = pointsOf(route);
  const { departure, arrival, waypoints, skipped } = route;
  const facts = points.length > 1 && [
    `${departure?.icao ?? '…'} to ${arrival?.icao ?? '…'}`,
    formatCount(waypoints.length, 'waypoint', 'waypoints'),
    formatQuantity(routeLengths(points).totalNm, 'distance', units),
  ];
  const unknownEnds = [
    file && !file.departure && `The file begins at ${waypoints[0]!.name}`,
    file && !file.arrival && `The file ends at ${waypoints.at(-1)!.name}`,
  ];
  return (
    <>
      {facts && (
        <Words size="strong" aria-live="polite">
          {facts.join(' · ')}
        </Words>
      )}
      {unknownEnds.map(
        (message) =>
          message && (
            <Banner
              key={message}
              tone="caution"
              message={message}
              detail="That is not an airport in the database, so it is kept as a waypoint."
            />
          ),
      )}
      <SkippedBanner skipped={skipped} />
      {facts && <RouteMap points={points} height={180} />}
    </>
  );
}

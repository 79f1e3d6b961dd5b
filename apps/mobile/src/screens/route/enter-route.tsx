import { formatQuantity } from '@turboprop/aero';
import { ok, type Airport, type Fix, type Result } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import {
  MAX_ROUTE_FILE_MB,
  pointsOf,
  readRouteFile,
  readRouteText,
  rememberFixes,
  routeLengths,
  type ReadRoute,
  type RouteFile,
} from '@turboprop/route';
import { useDeferredValue, useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Awaiting } from '../../components/states.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { useSettings, useUnits, useUpdateSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { pickFile } from '../../services/files.ts';
import { RouteMap } from './route-map.tsx';
import { SkippedBanner } from './skipped-banner.tsx';

interface EnterRouteProps {
  /** The ends chosen so far. They stay, unless the route names others. */
  departure?: Airport;
  arrival?: Airport;
  /** A refusal is shown, and keeps the sheet open. */
  onUse: (route: ReadRoute) => Result<unknown>;
}

interface OpenedFile extends RouteFile {
  name: string;
}

/** An end of the file that is no known airport is flown as a waypoint, from the end already chosen. */
function EndBanners({ file, route }: { file?: OpenedFile; route: ReadRoute }) {
  const ends = [
    { side: 'departure', point: file?.waypoints[0], word: 'departure' },
    { side: 'arrival', point: file?.waypoints.at(-1), word: 'destination' },
  ] as const;
  return ends.map(({ side, point, word }) => {
    if (!point || file![side]) return null;
    const airport = route[side]?.icao;
    return (
      <Banner
        key={side}
        tone="caution"
        message={`${point.name} is not an airport in the database`}
        detail={`It is kept as a waypoint. ${airport ? `The ${word} stays ${airport}.` : `Choose the ${word} next.`}`}
      />
    );
  });
}

function Preview({ route, file }: { route: ReadRoute; file?: OpenedFile }) {
  const units = useUnits();
  const points = useMemo(() => pointsOf(route), [route]);
  const { departure, arrival, waypoints, skipped } = route;
  const facts = points.length > 1 && [
    `${departure?.icao ?? '…'} to ${arrival?.icao ?? '…'}`,
    waypoints.length === 1 ? '1 waypoint' : `${waypoints.length} waypoints`,
    formatQuantity(routeLengths(points).totalNm, 'distance', units),
  ];
  return (
    <>
      {facts && (
        <Words size="strong" aria-live="polite">
          {facts.join(' · ')}
        </Words>
      )}
      <EndBanners file={file} route={route} />
      <SkippedBanner skipped={skipped} />
      {facts && <RouteMap points={points} height={180} />}
    </>
  );
}

interface RouteSheetProps extends EnterRouteProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

function RouteSheet({ departure, arrival, text, onChangeText, onUse, onClose }: RouteSheetProps) {
  const database = useNavdata();
  const navdata = database.result?.success ? database.result.data : undefined;
  const { fixes } = useSettings();
  const updateSettings = useUpdateSettings();
  const task = useTask();
  const [file, setFile] = useState<OpenedFile>();
  const settled = useDeferredValue(text);

  const read = useMemo((): Result<ReadRoute> | undefined => {
    if (file) {
      return ok({
        ...file,
        departure: file.departure ?? departure,
        arrival: file.arrival ?? arrival,
      });
    }
    if (!navdata || settled.trim() === '') return undefined;
    return readRouteText(settled, { navdata, fixes, departure, arrival, now: new Date() });
  }, [file, settled, navdata, fixes, departure, arrival]);

  async function openFile(from: Navdata): Promise<Result<unknown>> {
    const picked = await pickFile(MAX_ROUTE_FILE_MB);
    if (!picked.success || !picked.data) return picked;
    const opened = readRouteFile(picked.data.bytes, from);
    setFile(opened.success ? { ...opened.data, name: picked.data.name } : undefined);
    return opened;
  }

  async function takeRoute(route: ReadRoute, found: Fix[] = []): Promise<Result<unknown>> {
    if (found.length > 0) {
      const saved = await updateSettings({ fixes: rememberFixes(fixes ?? [], found) });
      if (!saved.success) return saved;
    }
    return onUse(route);
  }

  const route = read?.success ? read.data : undefined;
  return (
    <Sheet
      title="Enter a route"
      onClose={onClose}
      footer={
        <>
          {task.error && <FailureBanner error={task.error} />}
          <Action
            kind="primary"
            label="Use this route"
            disabled={!route || settled !== text}
            onPress={() => task.run(() => takeRoute(route!, file?.fixes))}
          />
        </>
      }
    >
      <TextField
        label="Route"
        placeholder="KDAL SPS PNH TBE DBL KASE"
        hint={file ? `Showing ${file.name}` : 'A route string, or field 15 of an ICAO flight plan.'}
        error={read?.success === false ? read.error.message : undefined}
        value={text}
        onChangeText={(typed) => {
          setFile(undefined);
          onChangeText(typed);
        }}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Awaiting state={database} label="Opening the database">
        {(opened) => (
          <Action
            icon="file-import-outline"
            label="Open a .fpl or GPX file"
            onPress={() => task.run(() => openFile(opened))}
          />
        )}
      </Awaiting>
      {route && <Preview route={route} file={file} />}
      {!route && fixes && fixes.length > 0 && (
        <Action
          kind="quiet"
          label={`Forget the ${fixes.length === 1 ? 'fix' : `${fixes.length} fixes`} remembered from files`}
          onPress={() => task.run(() => updateSettings({ fixes: [] }))}
        />
      )}
    </Sheet>
  );
}

/** A button that takes a whole route, as text or as a file. Nothing changes until it is accepted. */
export function EnterRoute({ onUse, ...ends }: EnterRouteProps) {
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  function accept(route: ReadRoute) {
    const used = onUse(route);
    if (used.success) setOpen(false);
    return used;
  }
  return (
    <>
      <Action
        icon="map-marker-path"
        label="Paste or import a route"
        onPress={() => setOpen(true)}
      />
      {open && (
        <RouteSheet
          {...ends}
          text={text}
          onChangeText={setText}
          onUse={accept}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

import { formatCount } from '@turboprop/aero';
import { ok, type Result } from '@turboprop/domain';
import { takeRoute, type PlanEdit, type RouteEnds } from '@turboprop/flight-plan';
import type { Navdata } from '@turboprop/navdata';
import { rememberFixes } from '@turboprop/route';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Awaiting } from '../../components/states.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { AirportSheet } from '../airports/airport-sheet.tsx';
import { openRouteFile, useReadRoute, type RouteEntry } from './route-entry.ts';
import { RoutePreview } from './route-preview.tsx';

type Side = keyof RouteEnds;

const SIDE_NAMES: Record<Side, string> = { departure: 'departure', arrival: 'destination' };
const NO_ENTRY: RouteEntry = { text: '' };

interface RouteSheetProps extends PlanProps {
  entry: RouteEntry;
  onChange: (entry: RouteEntry) => void;
  onChooseEnd: (side: Side) => void;
  onClose: () => void;
}

function RouteSheet({ plan, entry, onChange, onEdit, onChooseEnd, onClose }: RouteSheetProps) {
  const database = useNavdata();
  const navdata = database.result?.success ? database.result.data : undefined;
  const { fixes = [] } = useSettings();
  const updateSettings = useUpdateSettings();
  const task = useTask();
  const { text, file } = entry;
  const { read, chosen } = useReadRoute(plan, entry, navdata);
  const route = read?.success ? read.data : undefined;
  const taken = route && takeRoute(plan, route, chosen);

  async function openFile(from: Navdata): Promise<Result<unknown>> {
    const opened = await openRouteFile(from);
    if (opened.success && opened.data) onChange({ text, file: opened.data });
    return opened;
  }

  async function accept(edit: PlanEdit): Promise<Result<unknown>> {
    const saved = file?.fixes.length
      ? await updateSettings({ fixes: rememberFixes(fixes, file.fixes) })
      : ok(null);
    if (saved.success) onEdit(edit);
    return saved;
  }

  return (
    <Sheet
      title="Enter a route"
      onClose={onClose}
      footer={
        <>
          {task.error && <FailureBanner error={task.error} />}
          {taken && 'lacks' in taken ? (
            <>
              {taken.why && <Words size="small">{taken.why}</Words>}
              <Action
                kind="primary"
                label={`Choose the ${SIDE_NAMES[taken.lacks]}`}
                onPress={() => onChooseEnd(taken.lacks)}
              />
            </>
          ) : (
            <Action
              kind="primary"
              label="Use this route"
              disabled={!taken}
              onPress={() => task.run(() => accept(taken!.edit))}
            />
          )}
        </>
      }
    >
      <TextField
        label="Route"
        placeholder={file ? undefined : 'Such as KDAL SPS PNH TBE DBL KASE'}
        hint={file ? `Showing ${file.name}` : 'A route string, or field 15 of an ICAO flight plan.'}
        error={read?.success === false ? read.error.message : undefined}
        value={text}
        onChangeText={(typed) => onChange({ ...entry, text: typed, file: undefined })}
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
      {route && <RoutePreview route={route} file={file} />}
      {!route && fixes.length > 0 && (
        <Action
          kind="quiet"
          label={`Forget ${formatCount(fixes.length, 'fix', 'fixes')} from earlier files`}
          onPress={() => task.run(() => updateSettings({ fixes: [] }))}
        />
      )}
    </Sheet>
  );
}

/** A button that takes a whole route, as text or as a file. Nothing changes until it is accepted. */
export function EnterRoute({ plan, onEdit }: PlanProps) {
  const [open, setOpen] = useState(false);
  const [choosing, setChoosing] = useState<Side>();
  const [entry, setEntry] = useState(NO_ENTRY);
  return (
    <>
      <Action
        icon="map-marker-path"
        label="Paste or import a route"
        onPress={() => setOpen(true)}
      />
      {choosing && (
        <AirportSheet
          title={`Choose the ${SIDE_NAMES[choosing]}`}
          onPick={(airport) =>
            setEntry({ ...entry, picked: { ...entry.picked, [choosing]: airport } })
          }
          onClose={() => setChoosing(undefined)}
        />
      )}
      {open && !choosing && (
        <RouteSheet
          plan={plan}
          entry={entry}
          onChange={setEntry}
          onChooseEnd={setChoosing}
          onEdit={(edit) => {
            onEdit(edit);
            setEntry(NO_ENTRY);
            setOpen(false);
          }}
          onClose={() => {
            setEntry({ ...entry, picked: undefined });
            setOpen(false);
          }}
        />
      )}
    </>
  );
}

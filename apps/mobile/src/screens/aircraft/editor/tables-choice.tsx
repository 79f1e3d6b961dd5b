import { MODELLED_DATA, type TableSet } from '@turboprop/domain';
import { useNavigation } from '@react-navigation/native';
import { Action } from '../../../components/action.tsx';
import { Banner } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Fact } from '../../../components/figures.tsx';
import { Awaiting } from '../../../components/states.tsx';
import { Words } from '../../../components/words.tsx';
import { useRecords } from '../../../hooks/use-records.ts';
import type { Editing } from './form-fields.tsx';

/** Two sets may share a name and a revision, and the choices must still differ. */
function optionsOf(sets: readonly TableSet[]) {
  const labels = sets.map(({ name, revision }) => (revision ? `${name} (${revision})` : name));
  return sets.map(({ id }, index) => {
    const label = labels[index]!;
    const repeated = label === 'Modelled' || labels.indexOf(label) < index;
    return { value: id, label: repeated ? `${label} #${index + 1}` : label };
  });
}

/** The modelled tables, or one of the pilot's own sets for this variant. */
export function TablesChoice({ editing }: { editing: Editing }) {
  const { values, setFieldValue } = editing.formik;
  const { variant, tableSetId } = values;
  const navigation = useNavigation();
  return (
    <Awaiting state={useRecords('tableSet')} label="Loading table sets">
      {(all) => {
        const sets = all.filter((set) => set.variant === variant);
        return (
          <>
            {sets.length > 0 || tableSetId ? (
              <Choice<string | undefined>
                label="Performance tables"
                options={[{ value: undefined, label: 'Modelled' }, ...optionsOf(sets)]}
                value={tableSetId}
                onChange={(id) => setFieldValue('tableSetId', id)}
              />
            ) : (
              <Fact label="Performance tables" value="Modelled" />
            )}
            {!tableSetId && <Words size="small">{`${MODELLED_DATA}.`}</Words>}
            {tableSetId && !sets.some(({ id }) => id === tableSetId) && (
              <Banner
                tone={editing.errors.tableSetId ? 'danger' : 'caution'}
                detail={editing.errors.tableSetId}
                message="This aircraft’s table set is not on this device. Sync, or choose other tables."
              />
            )}
            <Action
              kind="quiet"
              label="Manage table sets"
              onPress={() => navigation.navigate('TableSets')}
            />
          </>
        );
      }}
    </Awaiting>
  );
}

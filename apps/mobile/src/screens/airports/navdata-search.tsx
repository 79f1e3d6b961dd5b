import type { Navdata } from '@turboprop/navdata';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ListRow } from '../../components/list-row.tsx';
import { Awaiting } from '../../components/states.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { SPACE } from '../../theme/theme.ts';

interface NavdataSearchProps<T> {
  label: string;
  /** Shown until something is typed. */
  help: string;
  /** Shown when nothing matches. */
  advice: string;
  find: (navdata: Navdata, text: string) => T[];
  describe: (match: T) => { title: string; detail: string };
  onPick: (match: T) => void;
}

/** A search field over its matches, for a tall sheet. The keyboard's own key takes the first. */
export function NavdataSearch<T>(props: NavdataSearchProps<T>) {
  const { label, help, advice, find, describe, onPick } = props;
  const navdata = useNavdata();
  const [text, setText] = useState('');
  const { result } = navdata;
  const matches = useMemo(
    () => (result?.success ? find(result.data, text) : []),
    [find, result, text],
  );
  return (
    <>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => matches[0] && onPick(matches[0])}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="characters"
        enterKeyHint="go"
      />
      <Awaiting state={navdata} label="Opening the database">
        {() => (
          <FlatList
            data={matches}
            renderItem={({ item }) => <ListRow {...describe(item)} onPress={() => onPick(item)} />}
            ListEmptyComponent={
              <Words tone="note" aria-live="polite" style={styles.note}>
                {text.trim() === '' ? help : `Nothing matches. ${advice}`}
              </Words>
            }
            keyboardShouldPersistTaps="handled"
            style={styles.list}
          />
        )}
      </Awaiting>
    </>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own padding, so the list reaches the sheet's edges.
  list: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.lg },
  note: { paddingHorizontal: SPACE.lg },
});

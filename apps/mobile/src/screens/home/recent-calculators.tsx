import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Grow, Row, SectionLabel, Stack } from '../../components/layout.tsx';
import { ENTRIES } from '../calculators/calculator-list-screen.tsx';

const KEY = 'recent-calculators';
const SHOWN = 4;
/** They fill the places that the pilot's own have not yet taken. */
const USUAL = ['takeoff', 'landing', 'cruise/normal', 'converter'];

const nameOf = ({ kind, mode }: { kind?: string; mode?: string } = {}) =>
  mode ? `${kind}/${mode}` : `${kind}`;
const entryNamed = (name: string) => ENTRIES.find((entry) => nameOf(entry) === name);
const stored = async () => (await AsyncStorage.getItem(KEY))?.split(' ') ?? [];

/** The calculators last opened on this device, from wherever they were opened. */
export function useRecentCalculators(): string[] {
  const navigation = useNavigation();
  const [recent, setRecent] = useState<string[]>([]);
  useEffect(() => {
    async function note() {
      const top = navigation.getState()?.routes.at(-1);
      const opened = top?.name === 'Calculator' ? [nameOf(top.params)] : [];
      const names = [...new Set([...opened, ...(await stored())])].filter(entryNamed);
      setRecent(names);
      if (opened.length > 0) await AsyncStorage.setItem(KEY, names.slice(0, SHOWN).join(' '));
    }
    // Nothing but a shortcut is lost when the storage fails.
    const update = () => void note().catch(() => {});
    update();
    return navigation.addListener('state', update);
  }, [navigation]);
  return recent;
}

export function RecentCalculators({ recent }: { recent: string[] }) {
  const { navigate } = useNavigation();
  const entries = [...new Set([...recent, ...USUAL])].flatMap((name) => entryNamed(name) ?? []);
  return (
    <Stack gap="sm">
      <SectionLabel>{recent.length > 0 ? 'Recent calculators' : 'Quick start'}</SectionLabel>
      <Row wrap gap="sm" style={styles.grid}>
        {entries.slice(0, SHOWN).map(({ kind, mode, title }) => (
          <Grow key={title} style={styles.half}>
            <Action
              label={title}
              spokenLabel={`Open ${title}`}
              onPress={() => navigate('Calculator', mode ? { kind, mode } : { kind })}
            />
          </Grow>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  half: { flexBasis: '40%' },
});

import { formatNumber } from '@turboprop/aero';
import { createAircraftSearch, type AircraftRow, type SummaryOf } from '@turboprop/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Action, IconAction, Tap } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row, SectionLabel, Stack } from '../../components/layout.tsx';
import { EmptyState } from '../../components/states.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { RADIUS, SPACE, usePalette } from '../../theme/theme.ts';
import { describeAircraft } from './describe-aircraft.ts';

export type AircraftSummary = SummaryOf<'aircraft'>;

interface AircraftFinderProps {
  fleet: readonly AircraftSummary[];
  /** One configuration to mark, and the word to mark it with. */
  marked: { id: string | undefined; label: string };
  onPress: (aircraft: AircraftSummary) => void;
  /** Buttons at the end of each row. */
  actions?: (aircraft: AircraftSummary) => ReactNode;
  /** While there is one, a tap ticks a row in place of opening it. */
  selection?: { ids: ReadonlySet<string>; onChange: (ids: ReadonlySet<string>) => void };
}

/** Rows have known heights, so that the list can jump to any of thousands without drawing the rest. */
const HEIGHTS = { heading: 38, aircraft: 76 };

/** A search box over the grouped list of configurations. It fills its parent. */
export function AircraftFinder({
  fleet,
  marked,
  onPress,
  actions,
  selection,
}: AircraftFinderProps) {
  const { accent, card, raised } = usePalette();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const [query, setQuery] = useState('');
  const search = useMemo(() => createAircraftSearch(fleet), [fleet]);
  const rows = useMemo(() => search(query), [search, query]);
  const tops = useMemo(() => {
    const sums = [0];
    rows.forEach(({ kind }, index) => sums.push(sums[index]! + HEIGHTS[kind] * scale));
    return sums;
  }, [rows, scale]);

  function tick(ids: string[], on: boolean) {
    const next = new Set(selection!.ids);
    for (const id of ids) next[on ? 'add' : 'delete'](id);
    selection!.onChange(next);
  }
  const shown = selection
    ? rows.flatMap((row) => (row.kind === 'aircraft' ? row.aircraft.id : []))
    : [];
  const hasAll = shown.every((id) => selection!.ids.has(id));

  function renderRow({ item, index }: { item: AircraftRow<AircraftSummary>; index: number }) {
    const height = HEIGHTS[item.kind] * scale;
    if (item.kind === 'heading') {
      return (
        <View style={[styles.heading, { height }]}>
          <SectionLabel>{item.title}</SectionLabel>
        </View>
      );
    }
    const { aircraft } = item;
    const ticked = selection?.ids.has(aircraft.id);
    const first = rows[index - 1]?.kind === 'heading';
    const last = rows[index + 1]?.kind !== 'aircraft';
    return (
      <Row
        gap="xs"
        style={[
          styles.row,
          first ? styles.first : styles.divided,
          last && styles.last,
          { height, backgroundColor: card, borderColor: raised },
        ]}
      >
        <Tap
          {...(selection && { role: 'checkbox', 'aria-checked': ticked })}
          onPress={() => (selection ? tick([aircraft.id], !ticked) : onPress(aircraft))}
          style={styles.main}
        >
          <Row gap="sm">
            {selection && (
              <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={accent} />
            )}
            <Words size="strong" numberOfLines={2} style={styles.name}>
              {aircraft.name}
            </Words>
            {aircraft.id === marked.id && (
              <View>
                <Tag label={marked.label} tone="accent" />
              </View>
            )}
          </Row>
          <Words size="small" numberOfLines={1}>
            {describeAircraft(aircraft)}
          </Words>
        </Tap>
        {!selection && actions?.(aircraft)}
      </Row>
    );
  }

  return (
    <Stack gap="xs" style={styles.fill}>
      <TextField
        label="Search aircraft"
        placeholder="Name, registration or layout"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          query !== '' && (
            <IconAction label="Clear search" icon="close" onPress={() => setQuery('')} />
          )
        }
      />
      {shown.length > 0 && (
        <Action
          kind="quiet"
          label={hasAll ? 'Select none of these' : `Select all ${formatNumber(shown.length)}`}
          onPress={() => tick(shown, !hasAll)}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No aircraft match"
          message="Check the spelling, or use fewer words."
        />
      ) : (
        <FlatList
          // A new search starts at the top.
          key={query}
          testID="aircraft-rows"
          data={rows}
          extraData={selection?.ids}
          renderItem={renderRow}
          getItemLayout={(_, index) => ({
            index,
            offset: tops[index]!,
            length: tops[index + 1]! - tops[index]!,
          })}
          initialNumToRender={10}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.rows}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingBottom: SPACE.lg },
  heading: { justifyContent: 'flex-end', paddingBottom: SPACE.sm },
  row: { paddingRight: SPACE.xs },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  divided: { borderTopWidth: 1 },
  main: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACE.lg },
  name: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { DataTable as Table } from 'react-native-paper';
import { SPACE, usePalette, type Tone } from '../theme/theme.ts';
import { Words } from './words.tsx';

interface DataTableProps {
  /** The first column is left-aligned, the rest right-aligned. Put units in the titles. */
  columns: readonly { title: string; flex?: number }[];
  rows: readonly { cells: readonly string[]; strong?: boolean; tone?: Tone }[];
}

/** Larger text would break a figure across lines, since the columns cannot widen. */
const LARGEST_SCALE = 1.25;

export function DataTable({ columns, rows }: DataTableProps) {
  const { text } = usePalette();
  const place = (index: number) => [
    { flex: columns[index]?.flex ?? 1 },
    index > 0 && styles.figure,
  ];
  return (
    <Table role="table">
      <Table.Header role="row" style={styles.header}>
        {columns.map(({ title }, index) => (
          <Words
            key={index}
            role={title ? 'columnheader' : 'cell'}
            size="small"
            maxFontSizeMultiplier={LARGEST_SCALE}
            style={place(index)}
          >
            {title}
          </Words>
        ))}
      </Table.Header>
      {rows.map(({ cells, strong, tone }, rowIndex) => (
        <Table.Row
          key={rowIndex}
          role="row"
          accessible={false}
          style={[styles.row, rowIndex === rows.length - 1 && styles.last]}
        >
          {cells.map((cell, index) => (
            <Words
              key={index}
              role="cell"
              size="small"
              maxFontSizeMultiplier={LARGEST_SCALE}
              tone={tone}
              style={[place(index), !tone && { color: text }, strong && styles.strong]}
            >
              {cell}
            </Words>
          ))}
        </Table.Row>
      ))}
    </Table>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: 0, paddingBottom: SPACE.xs },
  row: { minHeight: 30, paddingHorizontal: 0, paddingVertical: 6, borderBottomWidth: 1 },
  last: { borderBottomWidth: 0 },
  figure: { marginLeft: SPACE.sm, textAlign: 'right' },
  strong: { fontWeight: '700' },
});

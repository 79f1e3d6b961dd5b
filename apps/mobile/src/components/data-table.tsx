import { StyleSheet } from 'react-native';
import { DataTable as Table } from 'react-native-paper';
import { SPACE, usePalette, type Tone } from '../theme/theme.ts';
import { Words } from './words.tsx';

interface DataTableProps {
  /** The first column is left-aligned, the rest right-aligned. Put units in the titles. */
  columns: readonly { title: string; flex?: number }[];
  rows: readonly { cells: readonly string[]; strong?: boolean; tone?: Tone }[];
  /** For many narrow columns: smaller text, no gaps, and a little of the card's padding. */
  dense?: boolean;
}

/** Larger text would break a figure across lines, since the columns cannot widen. */
const LARGEST_SCALE = { usual: 1.25, dense: 1.1 };

export function DataTable({ columns, rows, dense }: DataTableProps) {
  const largestScale = LARGEST_SCALE[dense ? 'dense' : 'usual'];
  const { text } = usePalette();
  const place = (index: number) => [
    { flex: columns[index]?.flex ?? 1 },
    index > 0 && styles.figure,
    dense && styles.denseCell,
  ];
  return (
    <Table role="table" style={dense && styles.dense}>
      <Table.Header role="row" style={styles.header}>
        {columns.map(({ title }, index) => (
          <Words
            key={index}
            role={title ? 'columnheader' : 'cell'}
            size="small"
            maxFontSizeMultiplier={largestScale}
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
              maxFontSizeMultiplier={largestScale}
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
  dense: { width: 'auto', marginHorizontal: -SPACE.sm },
  denseCell: { marginLeft: 0, fontSize: 12, lineHeight: 16 },
  strong: { fontWeight: '700' },
});

import { StyleSheet, View } from 'react-native';
import { SPACE, usePalette, type Tone } from '../theme/theme.ts';
import { Row } from './layout.tsx';
import { Words } from './words.tsx';

interface DataTableProps {
  /** The first column is left-aligned, the rest right-aligned. Put units in the titles. */
  columns: readonly { title: string; flex?: number }[];
  rows: readonly { cells: readonly string[]; strong?: boolean; tone?: Tone }[];
}

/** Larger text would break a figure across lines, since the columns cannot widen. */
const LARGEST_SCALE = 1.25;

export function DataTable({ columns, rows }: DataTableProps) {
  const { raised, text } = usePalette();
  const place = (index: number) =>
    ({ flex: columns[index]?.flex ?? 1, textAlign: index === 0 ? 'left' : 'right' }) as const;
  return (
    <View role="table">
      <Row role="row" gap="sm" style={styles.header}>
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
      </Row>
      {rows.map(({ cells, strong, tone }, rowIndex) => (
        <Row key={rowIndex} role="row" gap="sm" style={[styles.row, { borderTopColor: raised }]}>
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
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingBottom: SPACE.xs },
  row: { borderTopWidth: 1, paddingVertical: 6 },
  strong: { fontWeight: '700' },
});

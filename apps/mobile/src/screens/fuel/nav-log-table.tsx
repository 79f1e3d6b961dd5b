import type { ReportTable } from '@turboprop/domain';
import { showLog } from '@turboprop/report';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { SPACE, usePalette } from '../../theme/theme.ts';

/** In proportion to what each column holds, so that all eight fit 360 pt. */
const WIDTHS = [55, 28, 36, 52, 30, 34, 42, 42];
/** Larger text would break a figure across lines, since the columns cannot widen. */
const LARGEST_SCALE = 1.1;

export function NavLogTable({ table }: { table: ReportTable }) {
  const { raised, text } = usePalette();
  const { columns, rows } = showLog(table, useUnits());
  const place = (index: number) =>
    ({ flex: WIDTHS[index], textAlign: index === 0 ? 'left' : 'right' }) as const;
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        {columns.map((title, index) => (
          <Words
            key={index}
            role="columnheader"
            size="small"
            maxFontSizeMultiplier={LARGEST_SCALE}
            style={[styles.cell, place(index)]}
          >
            {title}
          </Words>
        ))}
      </View>
      {rows.map(({ cells, strong }, line) => (
        <View key={line} role="row" style={[styles.row, styles.line, { borderTopColor: raised }]}>
          {cells.map((cell, index) => (
            <Words
              key={index}
              role="cell"
              size="small"
              maxFontSizeMultiplier={LARGEST_SCALE}
              style={[
                styles.cell,
                place(index),
                { color: text },
                (strong || index === 0) && styles.strong,
              ]}
            >
              {cell}
            </Words>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 6 },
  line: { borderTopWidth: 1 },
  cell: { fontSize: 12, lineHeight: 16 },
  strong: { fontWeight: '700' },
});

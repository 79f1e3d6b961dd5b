import { quantityText } from '@turboprop/aero';
import { FIELDS, followGraph, showField, type FieldName, type Graph } from '@turboprop/tables/own';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FailureBanner } from '../../../components/banner.tsx';
import { DataTable } from '../../../components/data-table.tsx';
import { typedFigure, useForm } from '../../../components/form.ts';
import { Row, Section } from '../../../components/layout.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

interface Input {
  name: FieldName;
  start: number;
}

const COLUMNS = [{ title: 'Panel', flex: 1.4 }, { title: '' }, { title: 'Gives' }];

function Trace({ graph, inputs }: { graph: Graph; inputs: Input[] }) {
  const units = useUnits();
  const form = useForm({
    live: true,
    initial: Object.fromEntries(
      inputs.map(({ name, start }) => [name, quantityText(start, FIELDS[name].quantity, units)]),
    ),
    schema: z.object(
      Object.fromEntries(
        inputs.map(({ name, start }) => [
          name,
          typedFigure(FIELDS[name].quantity, units, { kept: start }),
        ]),
      ),
    ),
  });
  const steps = form.output && followGraph(graph, form.output, units);
  return (
    <Section label="Trace a case">
      <Words size="small">Type your manual’s worked example, and compare each panel with it.</Words>
      <Row wrap style={styles.grid}>
        {inputs.map(({ name }) => (
          <View key={name} style={styles.cell}>
            <NumberField
              label={FIELDS[name].label}
              {...form.field(name)}
              signed={name !== 'weightLb'}
            />
          </View>
        ))}
      </Row>
      {steps?.success === false && <FailureBanner error={steps.error} />}
      {steps?.success && (
        <DataTable
          columns={COLUMNS}
          rows={steps.data.map(({ label, name, value }, index, all) => ({
            cells: [`${index + 1}. ${label}`, FIELDS[name].label, showField(name, value, units)],
            strong: index === all.length - 1,
          }))}
        />
      )}
    </Section>
  );
}

/** One case through the graph, panel by panel. */
export function GraphTrace({ graph }: { graph: Graph }) {
  const inputs = [
    ...graph.first.grid.axes.map(({ name, values }, axis) => ({
      name,
      start: values[axis === 0 ? 0 : values.length >> 1]!,
    })),
    ...graph.panels.flatMap(({ role, reference }) =>
      role === 'obstacle' ? [] : { name: role, start: reference },
    ),
  ];
  return <Trace key={JSON.stringify(inputs)} graph={graph} inputs={inputs} />;
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexBasis: '40%', flexGrow: 1 },
});

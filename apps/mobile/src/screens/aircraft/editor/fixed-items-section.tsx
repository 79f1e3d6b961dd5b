import { MAX_FIXED_ITEMS } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';
import { Action, IconAction } from '../../../components/action.tsx';
import { Card, Grow, Row, SectionLabel, Stack } from '../../../components/layout.tsx';
import { BLANK, type ItemRow } from './aircraft-form.ts';
import { FormFigure, FormText, type Editing } from './form-fields.tsx';

export function FixedItemsSection({ editing }: { editing: Editing }) {
  const { values, setFieldValue } = editing.formik;
  const items = values.fixedItems;
  const setItems = (rows: ItemRow[]) => setFieldValue('fixedItems', rows);
  return (
    <Stack gap="sm">
      <SectionLabel>Fixed items</SectionLabel>
      {items.map((item, index) => {
        const path = `fixedItems.${index}`;
        const name = item.label.trim() || `Item ${index + 1}`;
        return (
          <Card key={item.id}>
            <FormText
              editing={editing}
              path={`${path}.label`}
              label="Item"
              aria-label={`Item ${index + 1} name`}
              placeholder="Life raft"
              trailing={
                <IconAction
                  label={`Remove ${name}`}
                  icon="trash-can-outline"
                  onPress={() => setItems(items.filter((other) => other !== item))}
                />
              }
            />
            <Row style={styles.pair}>
              <Grow>
                <FormFigure
                  editing={editing}
                  path={`${path}.weightLb`}
                  quantity="weight"
                  label="Weight"
                  aria-label={`${name} weight`}
                />
              </Grow>
              <Grow>
                <FormFigure
                  editing={editing}
                  path={`${path}.armIn`}
                  quantity="arm"
                  label="Arm"
                  aria-label={`${name} arm`}
                />
              </Grow>
            </Row>
          </Card>
        );
      })}
      <Action
        icon="plus"
        label="Add a fixed item"
        disabled={items.length >= MAX_FIXED_ITEMS}
        onPress={() =>
          setItems([...items, { id: randomUUID(), label: '', weightLb: BLANK, armIn: BLANK }])
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

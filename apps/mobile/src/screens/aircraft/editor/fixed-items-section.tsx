import { MAX_FIXED_ITEMS } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { Action } from '../../../components/action.tsx';
import { Card, Grow, SectionLabel, Stack } from '../../../components/layout.tsx';
import type { ItemRow } from './aircraft-form.ts';
import { BLANK } from './figure.ts';
import { FieldRow, FormFigure, RowName, type Editing } from './form-fields.tsx';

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
            <RowName
              editing={editing}
              path={`${path}.label`}
              label="Item"
              number={index + 1}
              name={name}
              placeholder="Life raft"
              onRemove={() => setItems(items.filter((other) => other !== item))}
            />
            <FieldRow>
              <Grow>
                <FormFigure
                  narrow
                  editing={editing}
                  path={`${path}.weightLb`}
                  quantity="weight"
                  label="Weight"
                  aria-label={`${name} weight`}
                />
              </Grow>
              <Grow>
                <FormFigure
                  narrow
                  editing={editing}
                  path={`${path}.armIn`}
                  quantity="arm"
                  label="Arm"
                  aria-label={`${name} arm`}
                />
              </Grow>
              <Grow>
                <FormFigure
                  narrow
                  editing={editing}
                  path={`${path}.maxLb`}
                  quantity="weight"
                  label="Limit"
                  aria-label={`${name} limit`}
                  placeholder="None"
                />
              </Grow>
            </FieldRow>
          </Card>
        );
      })}
      <Action
        icon="plus"
        label="Add a fixed item"
        disabled={items.length >= MAX_FIXED_ITEMS}
        onPress={() =>
          setItems([
            ...items,
            { id: randomUUID(), label: '', weightLb: BLANK, armIn: BLANK, maxLb: BLANK },
          ])
        }
      />
    </Stack>
  );
}

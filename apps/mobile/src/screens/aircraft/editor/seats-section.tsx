import { SEAT_TEMPLATES, seatTemplateOf } from '@turboprop/calculators';
import { MAX_SEATS, type SeatTemplateId } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action, IconAction } from '../../../components/action.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Grow, Row, Section, Stack } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { SPACE, usePalette } from '../../../theme/theme.ts';
import { CabinPreview } from '../cabin/cabin-preview.tsx';
import { hasEditedSeats, readableSeats, type SeatRow } from './aircraft-form.ts';
import { BLANK } from './figure.ts';
import { FormFigure, FormText, type Editing } from './form-fields.tsx';

const SIDES = [
  { value: 'left', label: 'Left' },
  { value: 'centre', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

export function SeatsSection({
  editing,
  onTemplate,
}: {
  editing: Editing;
  onTemplate: (id: SeatTemplateId) => void;
}) {
  const { values, setFieldValue } = editing.formik;
  const { variant, seatTemplate, seats } = values;
  const { raised } = usePalette();
  const [open, setOpen] = useState(false);
  if (!open && Object.keys(editing.errors).some((path) => path.startsWith('seats'))) setOpen(true);
  const setSeats = (rows: SeatRow[]) => setFieldValue('seats', rows);
  const template = seatTemplateOf(variant, seatTemplate);
  const fromTemplate = ({ seatId }: SeatRow) =>
    template.seats.some((seat) => seat.seatId === seatId);

  return (
    <Section label="Cabin">
      <Choice
        label="Seat layout"
        options={SEAT_TEMPLATES[variant].map(({ id, label }) => ({ value: id, label }))}
        value={seatTemplate}
        onChange={onTemplate}
      />
      <CabinPreview variant={variant} seats={readableSeats(values)} />
      <Words size="small">
        {`${hasEditedSeats(values) ? 'Your own layout' : template.description}. Check the arms against your weighing report.`}
      </Words>
      {open &&
        seats.map((seat, index) => {
          const name = seat.label.trim() || `Seat ${index + 1}`;
          return (
            <Stack
              key={seat.seatId}
              gap="sm"

              style={[styles.seat, { borderTopColor: raised }]}
            >
              <Row gap="sm" style={styles.fields}>
                <Grow>
                  <FormText
                    editing={editing}
                    path={`seats.${index}.label`}
                    label="Name"
                    aria-label={`Name of seat ${index + 1}`}
                  />
                </Grow>
                <View style={styles.arm}>
                  <FormFigure
                    editing={editing}
                    path={`seats.${index}.armIn`}
                    quantity="arm"
                    label="Arm"
                    aria-label={`${name} arm`}
                  />
                </View>
                <View style={styles.remove}>
                  <IconAction
                    label={`Remove ${name}`}
                    icon="trash-can-outline"
                    disabled={seat.role === 'pilot'}
                    onPress={() => setSeats(seats.filter((other) => other !== seat))}
                  />
                </View>
              </Row>
              {!fromTemplate(seat) && (
                <Choice
                  label={`Side of ${name}`}
                  options={SIDES}
                  value={seat.side}
                  onChange={(side) => setFieldValue(`seats.${index}.side`, side)}
                />
              )}
            </Stack>
          );
        })}
      {open ? (
        <Action
          icon="plus"
          label="Add a seat"
          disabled={seats.length >= MAX_SEATS}
          onPress={() =>
            setSeats([
              ...seats,
              {
                seatId: randomUUID(),
                label: `Extra ${seats.filter((seat) => !fromTemplate(seat)).length + 1}`,
                armIn: BLANK,
                side: 'left',
                role: 'passenger',
              },
            ])
          }
        />
      ) : (
        <Action icon="pencil-outline" label="Edit seats and arms" onPress={() => setOpen(true)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  seat: { borderTopWidth: 1, paddingTop: SPACE.sm },
  fields: { alignItems: 'flex-start' },
  arm: { width: 112 },
  remove: { marginTop: 23, marginHorizontal: -SPACE.sm },
});

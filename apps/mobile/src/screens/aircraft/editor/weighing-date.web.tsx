import { FormText, type Editing } from './form-fields.tsx';

/** The native picker draws nothing in a browser. */
export const WeighingDate = ({ editing }: { editing: Editing }) => (
  <FormText
    editing={editing}
    path="weighedOn"
    label="Weighing date"
    placeholder="YYYY-MM-DD (optional)"
    autoCorrect={false}
  />
);

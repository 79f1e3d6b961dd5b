export {
  lacksWeight,
  pageWeightLabel,
  questionsOf,
  type Answers,
  type Question,
} from './answers.ts';
export * from './contents.ts';
export { readCsv } from './csv.ts';
export * from './export-table.ts';
export { FIELDS, leastPossible, type FieldName } from './fields.ts';
export * from './graph.ts';
export { guessRole, PANEL_LABELS, type PanelChoice, type PanelRole } from './guide-panel.ts';
export { showField, strideOf, type Finding, type Grid } from './grid.ts';
export { writeHeading } from './headings.ts';
export { identify, type Chosen, type Identity } from './identity.ts';
export * from './import-table.ts';
export * from './open-tables.ts';
export * from './review.ts';
export { mayUseFirstBelow, shapeOf } from './shapes.ts';
export { FILE_TOO_LARGE, MAX_FILE_BYTES, type Sheet } from './sheet.ts';
export * from './slots.ts';

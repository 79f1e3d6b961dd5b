export * from './contents.ts';
export * from './export-table.ts';
export { FIELDS, type FieldName } from './fields.ts';
export { showField, showPoint, strideOf, type Finding, type Grid } from './grid.ts';
export { identify, type Chosen, type Identity } from './identity.ts';
export * from './import-table.ts';
export * from './review.ts';
export { FILE_TOO_LARGE, MAX_FILE_BYTES } from './sheet.ts';
export * from './slots.ts';

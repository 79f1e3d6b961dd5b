export { renderNotFound, renderReport } from './html/page.ts';
export * from './wording.ts';

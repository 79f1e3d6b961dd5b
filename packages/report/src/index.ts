export { buildReport } from './contents/build-report.ts';
export { renderNotFound, renderReport } from './html/page.ts';
export * from './wording.ts';

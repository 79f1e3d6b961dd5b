export { buildReport } from './contents/build-report.ts';
export { renderNotFound, renderReport } from './html/page.ts';
export { answerPlan } from './plan-answer.ts';
export { showLog } from './show-log.ts';
export * from './wording.ts';

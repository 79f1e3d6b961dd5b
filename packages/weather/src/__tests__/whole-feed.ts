import { indexReportFeed } from '../feeds/index.ts';

/** Every report of a feed. */
export function readReportFeed(kind, text, now) {
  const index = indexReportFeed(kind, text, now);
  return { ...index, data: index.data?.reportsOf(() => true) };
}

import { startStandInFeed } from '../../apps/api/src/__tests__/stand-in-feed.ts';
import { test as base } from './fixtures.ts';

/** Tests whose server reads the stand-in feed. `feed.set('notam', 503)` lasts for one test. */
export const test = base.extend({
  runningFeed: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, use) => {
      const feed = await startStandInFeed();
      await use(feed);
      feed.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [({ runningFeed }, use) => use(runningFeed.env), { scope: 'worker' }],
  feed: async ({ runningFeed }, use) => {
    await use(runningFeed);
    runningFeed.set('all', 'ok');
  },
});

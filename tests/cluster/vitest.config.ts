import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

/** For CI: the tests of each feature that ask most of the database. */
const QUICK = [
  'access/*',
  'account/{accounts,deletion}',
  'blurbs/{circles,limits}',
  'calls/signalling',
  'chat/{groups,repair,requests}',
  'invitations/links',
  'core/bad-input',
  'hosting/{kills,old-copy,restore,slices}',
  'mail/{finding,sending,sorting}',
  'media/{files,state-files}',
  'meetings/bookings',
].map((files) => `tests/${files}.test.ts`);

export default defineConfig({
  test: {
    ...base.test,
    include: ['tests/cluster/*.check.ts', ...(process.env.TEST_QUICK ? QUICK : base.test.include)],
    globalSetup: 'tests/cluster/start-services.ts',
    // Much of the time goes in waiting for the services.
    maxWorkers: 3,
  },
});

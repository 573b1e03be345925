import { defineConfig, mergeConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

/** These spend their time in the client, or ask little of the database. `npm run test:long` runs them too. */
const LEFT_TO_THE_LONG_RUN = [
  'tests/{simulation,notifications}/**',
  'tests/core/!(bad-input).test.ts',
  'tests/blurbs/{model,demo}.test.ts',
  'tests/chat/delivery.test.ts',
  'tests/hosting/{faults,command}.test.ts',
  'tests/mail/display.test.ts',
];

export default mergeConfig(
  base,
  defineConfig({
    test: {
      include: ['tests/cluster/*.check.ts'],
      exclude: process.env.TEST_LONG ? [] : LEFT_TO_THE_LONG_RUN,
      globalSetup: 'tests/cluster/start-services.ts',
      // Much of the time goes in waiting for the services.
      maxWorkers: 3,
    },
  }),
);

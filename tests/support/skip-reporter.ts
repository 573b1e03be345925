import type { Reporter, TestModule } from 'vitest/node';

/** Ends the output with each test that skipped itself, and why, so that a green run cannot hide one. */
export default class SkipReporter implements Reporter {
  onTestRunEnd(modules: readonly TestModule[]) {
    for (const test of modules.flatMap(({ children }) => [...children.allTests('skipped')])) {
      const result = test.result();
      if (result.state === 'skipped' && result.note) console.warn(`NOT RUN: ${test.fullName}. ${result.note}`);
    }
  }
}

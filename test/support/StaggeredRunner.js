import LightRunner from 'jest-light-runner/child-process';

/**
 * jest-light-runner 0.7 sends its configuration once, to every busy worker, when the first one asks
 * for it. A worker that is not listening yet misses it, and the run hangs. Running one file alone
 * makes each of two workers ask at a time when the other needs no answer.
 */
export default class StaggeredRunner extends LightRunner {
  runTests(tests, watcher, onStart, onResult, onFailure) {
    // Jest puts the fastest file last.
    const firstTest = tests.at(-1);
    let releaseOtherTests;
    const firstTestEnded = new Promise((resolve) => (releaseOtherTests = resolve));

    async function startTest(test) {
      if (test !== firstTest) await firstTestEnded;
      return onStart(test);
    }

    const releaseBefore = (reportOutcome) => (test, outcome) => {
      releaseOtherTests();
      return reportOutcome(test, outcome);
    };

    return super.runTests(
      [firstTest, ...tests.slice(0, -1)],
      watcher,
      startTest,
      releaseBefore(onResult),
      releaseBefore(onFailure),
    );
  }
}

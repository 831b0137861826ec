/** Ends the run with one line of totals, which Playwright's own summary spreads over several. */
export default class TotalsReporter {
  onBegin(config, suite) {
    this.suite = suite;
  }

  onEnd() {
    const outcomes = this.suite.allTests().map((test) => test.outcome());
    const [passedCount, failedCount, skippedCount] = ['expected', 'unexpected', 'skipped'].map(
      (outcome) => outcomes.filter((candidate) => candidate === outcome).length,
    );
    console.log(`browser: ${passedCount} passed, ${failedCount} failed, ${skippedCount} skipped`);
  }
}

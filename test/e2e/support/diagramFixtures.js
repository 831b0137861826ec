import { skipGuide } from './diagramSteps.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { openEstimate } from './estimateSteps.js';
import { expect, test as baseTest } from './fixtures.js';
import { seedEstimate } from './seedEstimate.js';

export const test = baseTest.extend({
  /**
   * `openDiagram(fields, contextOptions)` seeds an estimate and returns the owner's phone, plus
   * `estimateId`, on its diagram with the guide dismissed.
   */
  openDiagram: ({ team, openPhone }, use) =>
    use(async (fields, contextOptions) => {
      const estimateId = await seedEstimate(team, fields);
      const phone = await openPhone(team.owner, contextOptions);
      await openEstimate(phone.page, ESTIMATE_FIELDS.customerName);
      await skipGuide(phone.page);
      return { ...phone, estimateId };
    }),
});

export { expect };

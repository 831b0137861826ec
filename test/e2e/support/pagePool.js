/** A file that buildApp adds: a page of the app's origin that does not start the app. */
export const BLANK_PAGE_NAME = 'blank.html';

/** Stops the app, and undoes everything that the app or `createPhone` can have changed. */
async function resetPage(page, origin) {
  const context = page.context();
  await context.setOffline(false);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(BLANK_PAGE_NAME);
  const externalPages = context.pages().filter((candidate) => candidate !== page);
  await Promise.all(externalPages.map((externalPage) => externalPage.close()));

  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Hands out pages with empty storage, each in a browser context of its own. A reused page keeps the
 * compiled bundle, which saves about a second of CPU time each time the app starts.
 */
export function createPagePool(browser, appUrl) {
  const idlePages = [];
  const reusablePages = new WeakSet();

  async function createPage(contextOptions) {
    const context = await browser.newContext({
      baseURL: appUrl,
      permissions: ['camera'],
      ...contextOptions,
    });
    return context.newPage();
  }

  return {
    /** A page with `contextOptions` is new, and is never reused. */
    async acquirePage(contextOptions) {
      if (contextOptions) return createPage(contextOptions);
      const page = idlePages.pop() ?? (await createPage());
      reusablePages.add(page);
      return page;
    },

    async releasePage(page) {
      if (reusablePages.has(page)) {
        await resetPage(page, appUrl);
        idlePages.push(page);
      } else {
        await page.context().close();
      }
    },
  };
}

import {test as base, expect} from '@playwright/test';

import {AppDriver} from './AppDriver';

/** `app` starts on a fresh install. A console error or a request to another origin fails the test. */
export const test = base.extend<{app: AppDriver}>({
  app: [
    async ({page, context, baseURL}, use) => {
      const problems = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (message.type() === 'error') {
          problems.push(message.text());
        }
      });
      context.on('request', request => {
        const url = new URL(request.url());
        if (url.protocol.startsWith('http') && url.origin !== baseURL) {
          problems.push(`Request to another origin: ${url}`);
        }
      });

      const app = new AppDriver(page);
      await app.launchApp();
      await use(app);

      expect(
        problems.filter(
          text => !app.allowedErrors.some(pattern => pattern.test(text)),
        ),
      ).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};

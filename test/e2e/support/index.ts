import { test as baseTest, expect, type Page } from '@playwright/test';

import { openApp, type OpenAppOptions, type RemoteControls } from './open-app';

interface Fixtures {
  /** Opens the app in the test's page, or in `options.page`. */
  openApp(options?: OpenAppOptions & { page?: Page }): Promise<RemoteControls>;
  /** Console errors, console warnings and page errors fail the test unless they match a pattern pushed here. */
  expectedErrors: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  openApp: ({ page: defaultPage }, provide) =>
    provide(({ page = defaultPage, ...options } = {}) =>
      openApp(page, options)
    ),

  expectedErrors: [
    async ({ context }, provide) => {
      const patterns: RegExp[] = [];
      const messages: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          messages.push(message.text());
      });
      context.on('weberror', (webError) =>
        messages.push(String(webError.error()))
      );
      await provide(patterns);
      expect(
        messages.filter(
          (message) => !patterns.some((pattern) => pattern.test(message))
        ),
        'Unexpected console output or page errors'
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

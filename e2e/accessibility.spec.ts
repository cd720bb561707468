import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screen-tours';

async function listSeriousViolations(page: Page) {
  // The legacy mode runs axe in the page itself instead of opening a second one.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const theme of ['dark', 'light'] as const) {
  for (const [name, { as, path, visitScreens }] of Object.entries(SCREEN_TOURS)) {
    test(`axe finds no serious violation on the ${theme} ${name} screens`, async ({
      app,
      account,
    }) => {
      await account.addSampleData();
      await app.launch({ as, path, theme });

      await visitScreens(app, async (text) => {
        await app.waitForContent(text);

        expect.soft(await listSeriousViolations(app.page), `The screen with "${text}"`).toEqual([]);
      });
    });
  }
}

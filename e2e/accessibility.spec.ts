import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './AppDriver';
import { ALL_STATES, COLOR_SCHEMES } from './states/allStates';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

for (const { name, enterState } of ALL_STATES) {
  test(`${name} has no serious accessibility violation in either theme`, async ({
    app,
    page,
    consoleProblems,
  }) => {
    await enterState(app, consoleProblems);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await app.waitForAnimations();
      expect(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}

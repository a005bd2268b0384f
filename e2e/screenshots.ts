import { test } from './AppDriver';
import { ALL_STATES, COLOR_SCHEMES } from './states/allStates';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 680 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width} points wide`, () => {
    test.use({ viewport });

    for (const { name, enterState } of ALL_STATES) {
      test(name, async ({ app, page, consoleProblems }) => {
        await enterState(app, consoleProblems);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await app.waitForAnimations();
          await page.screenshot({
            path: `screenshots/${viewport.width}/${name}-${colorScheme}.png`,
          });
        }
      });
    }
  });
}

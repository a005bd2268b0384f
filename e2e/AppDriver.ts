import { test as baseTest, expect } from '@playwright/test';

/** Thursday 11 March 2027, 10:40 in Berlin. */
export const NOW_MS = Date.parse('2027-03-11T10:40:00+01:00');

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Drives the dev entry as a user would, and its fake device through `devControls`. */
class AppDriver {
  page;

  constructor(page) {
    this.page = page;
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => globalThis.devControls);
  }

  runControl(name, ...values) {
    return this.page.evaluate((call) => globalThis.devControls[call.name](...call.values), {
      name,
      values,
    });
  }

  async loadScenario(scenario) {
    await this.runControl('loadScenario', scenario);
    await expect(this.getControl('Now', 'tab')).toBeVisible();
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  press(name, role = 'button') {
    return this.getControl(name, role).click();
  }

  openTab(name) {
    return this.press(new RegExp(`^${name}`), 'tab');
  }

  enterText(label, text) {
    return this.page.getByLabel(label, { exact: true }).fill(text);
  }

  expectText(text) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Drags from a quarter of the way across `locator`, and keeps the pointer down. */
  async startDrag(locator, deltaX, deltaY) {
    await this.waitForAnimations();
    const { x, y, width, height } = await locator.boundingBox();
    await locator.hover({ position: { x: width / 4, y: height / 2 } });
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 4 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  }

  startSwipe(title, distance) {
    return this.startDrag(this.getControl(new RegExp(`^${title}`)), distance, 0);
  }

  async swipeTask(title, distance) {
    await this.startSwipe(title, distance);
    await this.page.mouse.up();
  }

  /** Resolves once no element has moved or faded for several frames. Spinners are ignored. */
  waitForAnimations() {
    return this.page.evaluate(async () => {
      const describeLayout = () =>
        [...document.querySelectorAll('div:not([role=progressbar] *)')]
          .map(
            (element) =>
              `${JSON.stringify(element.getBoundingClientRect())}${getComputedStyle(element).opacity}`,
          )
          .join();
      let previousLayout = '';
      for (let stillFrameCount = 0; stillFrameCount < 6;) {
        await new Promise(requestAnimationFrame);
        const layout = describeLayout();
        const isAnimating = document
          .getAnimations()
          .some(
            (animation) =>
              animation.playState === 'running' &&
              animation.effect.getTiming().iterations !== Infinity,
          );
        stillFrameCount = layout === previousLayout && !isAnimating ? stillFrameCount + 1 : 0;
        previousLayout = layout;
      }
    });
  }
}

export const test = baseTest.extend({
  /** Fails the test when the page logs a warning or an error that the test leaves in the list. */
  consoleProblems: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await provide(problems);
    expect(problems).toEqual([]);
  },

  app: async ({ page, consoleProblems: _ }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.clock.install({ time: NOW_MS });
    const app = new AppDriver(page);
    await app.open();
    await provide(app);
  },
});

import { expect } from '@playwright/test';
import { test } from './AppDriver';

const SHELF_TASK = { title: 'Fix the shelf', placeId: 'home' };

test('a task added on the first run is still there after a reload', async ({ app, page }) => {
  await app.press(/^Work/);
  await app.press('Choose place manually');
  await app.press('Add task');
  await page.keyboard.type('Water the plants');
  await app.press('Due');
  await app.press('Tomorrow');
  await app.press('Home', 'radio');
  await app.press('Save');
  await app.expectText('Saved. Available now');

  await page.reload();

  await expect(app.getControl('Water the plants, Tomorrow, Home')).toBeVisible();
});

test('a swipe to the right completes a task, also after a reload', async ({ app, page }) => {
  await app.loadScenario({ tasks: [SHELF_TASK] });

  await app.swipeTask('Fix the shelf', 140);
  await app.expectText('Done: Fix the shelf');
  await page.reload();

  await app.expectText('All done');
});

test('a short swipe neither completes nor opens a task', async ({ app, page }) => {
  await app.loadScenario({ tasks: [SHELF_TASK] });

  await app.swipeTask('Fix the shelf', 45);
  await app.waitForAnimations();

  await expect(app.getControl('Complete Fix the shelf', 'checkbox')).not.toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a swipe to the left postpones a task', async ({ app }) => {
  await app.loadScenario({ tasks: [SHELF_TASK] });

  await app.swipeTask('Fix the shelf', -140);
  await app.press(/^Tomorrow morning/);

  await app.expectText('Next: Fix the shelf, tomorrow 09:00');
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.loadScenario({});
  await app.press('Home · manual');

  await app.startDrag(app.getControl('Where are you?', 'heading'), 0, 180);
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a waiting task becomes available when its start passes', async ({ app, page }) => {
  await app.loadScenario({ tasks: [{ ...SHELF_TASK, startAt: '2027-03-11T11:00' }] });
  await app.expectText('1 task is waiting');

  await page.clock.fastForward('21:00');

  await expect(app.getControl('Fix the shelf, Home')).toBeVisible();
});

test('the scenario in the address loads once', async ({ app, page }) => {
  await app.open('/?scenario=workday');
  await app.press('Complete Call the dentist', 'checkbox');
  await app.expectText('Done: Call the dentist');

  await page.reload();

  await app.expectText('3 tasks fit here');
});

test('with 10,000 tasks Now mounts only the rows near the screen', async ({ app, page }) => {
  await app.open('/?scenario=large');
  await app.expectText(/\d,\d{3} tasks fit here/);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 20_000);
  await app.waitForAnimations();

  await expect(page.getByRole('checkbox').first()).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('the app requests nothing from any other host', async ({ app, page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await app.open('/?scenario=workday');
  for (const tab of ['Plan', 'Calendar', 'Places', 'Settings']) await app.openTab(tab);

  expect([...origins]).toEqual([baseURL]);
});

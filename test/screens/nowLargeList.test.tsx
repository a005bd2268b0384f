import { NAMED_SCENARIOS } from '../../dev/scenarios/namedScenarios';
import { useTaskActions } from '../../src/hooks/useTaskActions';
import { DEFAULT_NOW, renderApp } from '../renderApp';
import { getTaskTitles, press } from '../userActions';

// Every render of a row calls this hook with the row's task, so its calls count the renders.
jest.mock('../../src/hooks/useTaskActions', () => ({
  useTaskActions: jest.fn(jest.requireActual('../../src/hooks/useTaskActions').useTaskActions),
}));

/** The test viewport holds 20 rows, and FlashList mounts a few more ahead of it. */
const MAX_MOUNTED_ROW_COUNT = 40;

function renderLargeScenario() {
  return renderApp(NAMED_SCENARIOS.large(Date.parse(DEFAULT_NOW)));
}

test('with 10,000 tasks Now mounts only the visible rows', async () => {
  await renderLargeScenario();

  const rowCount = getTaskTitles().length;
  expect(rowCount).toBeGreaterThan(10);
  expect(rowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('completing one of 10,000 tasks does not re-render the other rows', async () => {
  await renderLargeScenario();
  const [completedTitle, ...otherTitles] = getTaskTitles();
  jest.mocked(useTaskActions).mockClear();

  await press(`Complete ${completedTitle}`, 'checkbox');

  const renderedTitles = jest.mocked(useTaskActions).mock.calls.map(([task]) => task.title);
  expect(renderedTitles).toContain(completedTitle);
  expect(renderedTitles.filter((title) => otherTitles.includes(title))).toEqual([]);
  expect(getTaskTitles()).not.toContain(completedTitle);
});

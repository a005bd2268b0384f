import type { Scenario } from './buildScenario';
import { generateTasks } from './generateTasks';
import { createStudentScenario } from './student';
import { createWorkdayScenario } from './workday';

const LARGE_TASK_COUNT = 10_000;
const LARGE_SEED = 1;

function createLargeScenario(nowMs: number): Scenario {
  const placeIds = ['home', 'work', 'errands', 'online', 'anywhere'];
  return {
    ...createWorkdayScenario(nowMs),
    tasks: generateTasks(LARGE_TASK_COUNT, placeIds, nowMs, LARGE_SEED),
  };
}

export const NAMED_SCENARIOS: Record<string, (nowMs: number) => Scenario> = {
  workday: createWorkdayScenario,
  student: createStudentScenario,
  empty: () => ({}),
  large: createLargeScenario,
};

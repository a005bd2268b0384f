const executors = new Map();
/** The system keeps registrations, with their options, across process restarts. */
export const registeredTasks = new Map();
let pendingExecutions = [];

beforeEach(() => {
  executors.clear();
  registeredTasks.clear();
  pendingExecutions = [];
});

export function defineTask(taskName, executor) {
  executors.set(taskName, executor);
}

export async function isTaskRegisteredAsync(taskName) {
  return registeredTasks.has(taskName);
}

export async function unregisterTaskAsync(taskName) {
  if (!registeredTasks.delete(taskName)) throw new Error(`Task ${taskName} is not registered`);
}

/** Starts every registered task without waiting, so executions overlap as they do on a device. */
export function executeTasks({ data = null, error = null }) {
  for (const taskName of registeredTasks.keys()) {
    const executor = executors.get(taskName);
    if (executor) pendingExecutions.push(executor({ data, error }));
    else registeredTasks.delete(taskName);
  }
}

/** Resolves when the system could suspend the app again. */
export async function waitForTasks() {
  await Promise.all(pendingExecutions.splice(0));
}

export function simulateProcessExit() {
  executors.clear();
}

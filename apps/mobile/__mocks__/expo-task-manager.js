/** By name, for tests to run as the system would. */
export const definedTasks = new Map()

export const defineTask = (name, run) => definedTasks.set(name, run)
export const isTaskRegisteredAsync = jest.fn(async () => true)

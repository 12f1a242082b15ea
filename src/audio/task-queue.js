/** Returns a function that runs async tasks one at a time and returns each task's own promise. */
export function createTaskQueue () {
  let lastResult = Promise.resolve()

  return function enqueueTask (runTask) {
    lastResult = lastResult.then(runTask, runTask)
    return lastResult
  }
}

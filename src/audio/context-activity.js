// The metronome, the buffer player and the scrubber share one AudioContext. It runs only while
// one of them needs it, because a running context keeps the phone's audio hardware awake.
import { createTaskQueue } from './task-queue.js'

const activityByContext = new WeakMap()

function getActivity (context) {
  if (!activityByContext.has(context)) {
    activityByContext.set(context, { owners: new Set(), enqueueTransition: createTaskQueue() })
  }
  return activityByContext.get(context)
}

/** Resumes `context` and keeps it running until `owner` releases it. */
export function acquireContext (context, owner) {
  const { owners, enqueueTransition } = getActivity(context)
  owners.add(owner)
  return enqueueTransition(() => context.resume())
}

/** Suspends `context` when `owner` was its last owner. */
export function releaseContext (context, owner) {
  const { owners, enqueueTransition } = getActivity(context)
  const wasOwner = owners.delete(owner)
  if (wasOwner && owners.size === 0) enqueueTransition(() => context.suspend())
}

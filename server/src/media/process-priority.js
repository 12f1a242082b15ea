import { constants, getPriority, setPriority } from 'node:os'

/** Gives the process `pid` a CPU priority below the API's. */
export function lowerProcessPriority (pid) {
  // A higher number is a lower priority, and only root may lower the number.
  setPriority(pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))
}

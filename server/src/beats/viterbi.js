import { findMaxIndex } from './series.js'

/**
 * Returns the state (0 to 255) at each step that maximizes the sum of `scoreStates(step)[state]`,
 * less the penalties for changing state. A move by N states costs `movePenalties[N]`, and a move
 * to any state costs at most `jumpPenalty`.
 */
export function findBestPath ({ stepCount, stateCount, scoreStates, movePenalties, jumpPenalty }) {
  const maxDistance = movePenalties.length - 1
  const predecessors = new Uint8Array(stepCount * stateCount)
  let totals = new Float64Array(stateCount)

  for (let step = 0; step < stepCount; step++) {
    const scores = scoreStates(step)
    const bestState = findMaxIndex(totals)
    const nextTotals = new Float64Array(stateCount)
    for (let state = 0; state < stateCount; state++) {
      let predecessor = bestState
      let bestTotal = totals[bestState] - jumpPenalty
      const lastCandidate = Math.min(state + maxDistance, stateCount - 1)
      const firstCandidate = Math.max(state - maxDistance, 0)
      for (let candidate = firstCandidate; candidate <= lastCandidate; candidate++) {
        const total = totals[candidate] - movePenalties[Math.abs(candidate - state)]
        if (total > bestTotal) {
          bestTotal = total
          predecessor = candidate
        }
      }
      nextTotals[state] = bestTotal + scores[state]
      predecessors[step * stateCount + state] = predecessor
    }
    totals = nextTotals
  }

  const path = new Uint8Array(stepCount)
  let state = findMaxIndex(totals)
  for (let step = stepCount - 1; step >= 0; step--) {
    path[step] = state
    state = predecessors[step * stateCount + state]
  }
  return path
}

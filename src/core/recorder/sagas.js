export function * watchRecorder () {}

export function insertAnalysis (database, takeId, { peaks, finePeaks, packetIndex }) {
  // pg would send an array as a PostgreSQL array, not as JSON.
  const peaksJson = JSON.stringify(peaks)
  return database('takeAnalyses').insert({ takeId, peaks: peaksJson, finePeaks, packetIndex })
}

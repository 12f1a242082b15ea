export const FILE_REMOVAL_QUEUE = 'remove-files'

export function getSourceFile (take) {
  return { kind: 'sources', key: take.sourceKey }
}

export function getAacFile (take) {
  return { kind: 'streams', key: take.aacKey }
}

export function getImageFile (key) {
  return { kind: 'images', key }
}

/** Removes `files` if `transaction` commits, even when this process is killed right after. */
export async function enqueueFileRemoval ({ jobs }, transaction, files) {
  if (files.length > 0) await jobs.enqueueJob(transaction, FILE_REMOVAL_QUEUE, { files })
}

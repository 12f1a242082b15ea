export function ReturnedCommentSheet () {
  return null
}

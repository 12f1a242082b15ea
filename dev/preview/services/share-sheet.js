export function createShareSheet (systemUi, fileStore) {
  return {
    async shareLink ({ url, message }) {
      await systemUi.showSheet({
        title: 'Share',
        text: message,
        itemName: url,
        actionLabel: 'Copy link',
        onAction: () => navigator.clipboard.writeText(url)
      })
    },

    async shareFile ({ path, fileName }) {
      const href = URL.createObjectURL(await fileStore.readBlob(path))
      const anchor = Object.assign(document.createElement('a'), { href, download: fileName })
      await systemUi.showSheet({
        title: 'Share',
        itemName: fileName,
        actionLabel: 'Save file',
        onAction: () => anchor.click()
      })
    }
  }
}

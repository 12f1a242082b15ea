const copyButton = document.querySelector('[data-copied-label]')
const codeElement = document.querySelector('.code')

// The Clipboard API exists only on HTTPS. Elsewhere, a tap on the code selects it.
copyButton.hidden = !navigator.clipboard

copyButton.addEventListener('click', async () => {
  await navigator.clipboard.writeText(codeElement.textContent)
  copyButton.textContent = copyButton.dataset.copiedLabel
})

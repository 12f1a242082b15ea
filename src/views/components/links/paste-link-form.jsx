import { parsePastedText } from '@takesheet/common/links.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/index.js'
import { useRevealedFieldRef } from '#views/components/fields/form-scroll-view.jsx'
import { Button, TextField, TextLink } from '#views/components/index.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { useServices } from '#views/hooks/use-services.js'

/**
 * Finds a link or code in what the user pastes or types, and passes it to `onSubmit` as
 * `parsePastedText` returns it for `tokenType`. The Paste button submits at once.
 */
export function PasteLinkForm ({ tokenType, submitLabel, isBusy, onSubmit }) {
  const { t } = useTranslation()
  const { clipboard } = useServices()
  const [text, setText] = useState('')
  const [errorKey, setErrorKey] = useState(null)
  const [isFocused, setIsFocused] = useState(false)
  // The button scrolls with the field, so both must stay above the keyboard.
  const formRef = useRevealedFieldRef({ isFocused, error: errorKey })
  const submitOnce = useDoublePressGuard(onSubmit)

  function changeText (nextText) {
    setText(nextText)
    setErrorKey(null)
  }

  function submitText (submittedText) {
    const link = parsePastedText(submittedText, tokenType)
    if (link) submitOnce(link)
    else setErrorKey(submittedText.trim() ? 'invite.paste.notFound' : 'invite.paste.empty')
  }

  async function pasteClipboard () {
    const clipboardText = await clipboard.readText()
    changeText(clipboardText.replace(/\s+/g, ' '))
    submitText(clipboardText)
  }

  const pasteButton = (
    <TextLink
      label={t('invite.paste.paste')}
      variant='smallButton'
      colour='accentText'
      isUnderlined={false}
      onPress={pasteClipboard}
      style={styles.pasteButton}
    />
  )

  return (
    <View ref={formRef} style={styles.form}>
      <TextField
        label={t('invite.paste.label')}
        value={text}
        error={errorKey && t(errorKey)}
        trailing={pasteButton}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint='go'
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <Button
        variant='accent'
        label={submitLabel}
        isBusy={isBusy}
        onPress={() => submitText(text)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  pasteButton: { paddingHorizontal: SPACING.md }
})

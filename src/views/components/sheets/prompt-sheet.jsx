import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { Button } from '../buttons/button.jsx'
import { ButtonRow } from '../buttons/button-row.jsx'
import { TextField } from '../fields/text-field.jsx'
import { getValidationError } from '../fields/text-validation.js'
import { ErrorText } from '../text/error-text.jsx'
import { Text } from '../text/text.jsx'
import { Sheet } from './sheet.jsx'

function DiscardQuestion ({ onKeep, onDiscard }) {
  const { t } = useTranslation()
  return (
    <>
      <ErrorText message={t('common.discardQuestion')} variant='bodyBold' colour='textPrimary' />
      <ButtonRow>
        <Button label={t('common.discard')} onPress={onDiscard} />
        <Button variant='solid' label={t('common.keepEditing')} onPress={onKeep} />
      </ButtonRow>
    </>
  )
}

/**
 * A Sheet with one required TextField, which gets `inputProps`. It calls `onSubmit` with trimmed
 * text of at most `maxLength` code points, and stays open for `isBusy` or `error`. Dismissing it
 * with edited text asks first.
 */
export function PromptSheet ({
  isVisible,
  message,
  label,
  initialValue = '',
  maxLength = Infinity,
  inputProps,
  submitLabel,
  error,
  isBusy = false,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation()
  const inputRef = useRef(null)
  const [text, setText] = useState(initialValue)
  // 'editing', 'submitted' (errors show) or 'dismissing' (the discard question shows)
  const [step, setStep] = useState('editing')
  const [wasVisible, setWasVisible] = useState(isVisible)
  const trimmedText = text.trim()
  const validationError = getValidationError(t, trimmedText, maxLength)
  const submitOnce = useDoublePressGuard(onSubmit)

  function changeText (nextText) {
    setText(nextText)
    setStep('editing')
  }

  if (Boolean(isVisible) !== Boolean(wasVisible)) {
    setWasVisible(isVisible)
    if (isVisible) changeText(initialValue)
  }

  function handleSubmit () {
    setStep('submitted')
    if (!validationError && !isBusy) submitOnce(trimmedText)
  }

  function handleDismiss () {
    const isEdited = trimmedText !== '' && trimmedText !== initialValue
    if (isEdited) setStep('dismissing')
    else onClose()
  }

  const formButtons = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button
        isRepeatable
        variant='accent'
        label={submitLabel ?? t('common.save')}
        isBusy={isBusy}
        onPress={handleSubmit}
      />
    </ButtonRow>
  )
  const question = <DiscardQuestion onKeep={() => setStep('editing')} onDiscard={onClose} />

  return (
    <Sheet
      isPadded
      isVisible={isVisible}
      footer={step === 'dismissing' ? question : formButtons}
      inputRef={inputRef}
      onClose={handleDismiss}
      {...sheetProps}
    >
      {Boolean(message) && <Text variant='paragraph'>{message}</Text>}
      {children}
      <TextField
        ref={inputRef}
        label={label}
        value={text}
        error={step === 'submitted' ? validationError ?? error : null}
        enterKeyHint='done'
        selectTextOnFocus={text === initialValue}
        onChangeText={changeText}
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
    </Sheet>
  )
}

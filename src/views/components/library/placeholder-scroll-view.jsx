import { ScrollView } from 'react-native'

import { useBottomInset } from '#views/layouts/index.js'

/** Centres an empty or error state, and lets it scroll clear of the record button. */
export function PlaceholderScrollView ({ children }) {
  const paddingBottom = useBottomInset({ hasRecordButton: true })
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardDismissMode='on-drag'
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {children}
    </ScrollView>
  )
}

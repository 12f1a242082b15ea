import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { resolveLanguage } from '@takesheet/common/i18n.js'
import { isOverQuota } from '@takesheet/common/plans.js'

import { selectLanguageTags } from '#core/device/index.js'
import { getDefinition, selectMutations } from '#core/queue/index.js'
import { selectConfirmedUser } from '#core/session/index.js'

const applyMutationToUser = weakMapMemoize(
  (user, mutation) => getDefinition(mutation).applyToUser(user, mutation.payload)
)

/** The signed-in user with pending edits applied, or null. */
export const selectUser = createSelector(
  [selectConfirmedUser, selectMutations],
  (confirmedUser, mutations) => confirmedUser &&
    mutations.reduce((user, mutation) => applyMutationToUser(user, mutation), confirmedUser)
)

export const selectLanguage = createSelector(
  [state => selectUser(state)?.locale, selectLanguageTags],
  (locale, languageTags) => resolveLanguage([locale, ...languageTags])
)

export function selectIsOverQuota (state) {
  const user = selectConfirmedUser(state)
  return user !== null && isOverQuota(user)
}

export { useBackInterceptor, useIsFocused, useNavigation } from './navigation-context.js'
export { StackNavigator } from './stack-navigator.jsx'
export { SwipeDownRegion } from './swipe-down-region.jsx'

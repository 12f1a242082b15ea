export { useBackInterceptor, useIsFocused, useNavigation } from './navigation-context.js'
export { StackNavigator } from './page-stack.jsx'
export { SwipeDownRegion } from './swipe-down-region.jsx'

export {
  useBackInterceptor, useIsFocused, useNavigation, useParentPath
} from './navigation-context.js'
export { StackNavigator } from './page-stack.jsx'
export { SwipeDownRegion } from './swipe-down-region.jsx'

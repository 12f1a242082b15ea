export { BottomBar, useBottomInset } from './bottom-inset.jsx'
export { PageHeader } from './page-header.jsx'
export { PageLayout } from './page-layout.jsx'
export { RootLayout } from './root-layout.jsx'

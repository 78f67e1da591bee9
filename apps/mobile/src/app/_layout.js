export { RootLayout as default } from '@/features/frame/RootLayout'
export { CrashScreen as ErrorBoundary } from '@/features/frame/CrashScreen'

// A page opened by its own address still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' }

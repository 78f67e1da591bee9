export { SetupWizard as default } from '@/features/setup/SetupWizard'

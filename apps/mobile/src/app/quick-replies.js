export { QuickRepliesScreen as default } from '@/features/quick-replies/QuickRepliesScreen'

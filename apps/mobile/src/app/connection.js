export { ConnectionScreen as default } from '@/features/link/ConnectionScreen'

export { NodeScreen as default } from '@/features/mesh/NodeScreen'

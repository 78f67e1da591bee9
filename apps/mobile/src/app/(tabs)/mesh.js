export { MeshScreen as default } from '@/features/mesh/MeshScreen'

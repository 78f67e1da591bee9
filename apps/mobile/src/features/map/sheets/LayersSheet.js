import { LayerPicker } from '@/features/layers/LayerPicker'

export function LayersSheet({ close }) {
	return <LayerPicker open onClose={close} />
}

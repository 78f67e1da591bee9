import { LayerPicker } from '@/features/layers/LayerPicker'
import { SwitchRow } from '@/ui'
import { usePreference } from '../use-preference'

export function LayersSheet({ close }) {
	const [showsHealth, setShowsHealth] = usePreference('showsMeshHealth')
	return (
		<LayerPicker open onClose={close}>
			<SwitchRow
				title="Mesh health"
				subtitle="Nodes, and their radio links colored by throughput"
				value={showsHealth}
				onChange={setShowsHealth}
				testID="map-health-switch"
			/>
		</LayerPicker>
	)
}

import BatteryLow from 'lucide-react-native/icons/battery-low'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Chip } from '@/ui'
import { hardwareChips } from './describe-node'

export function NodeChips({ node }) {
	return (
		<View style={styles.chips}>
			{node.lowBattery && (
				<Chip label="Low battery" icon={BatteryLow} tone="danger" />
			)}
			{hardwareChips(node).map(({ part, label, tone }) => (
				<Chip key={part} label={label} tone={tone} />
			))}
			{node.takState === 'ready' && <Chip label="TAK on" tone="primary" />}
			{node.simulated && <Chip label="Simulated hardware" tone="primary" />}
		</View>
	)
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
})

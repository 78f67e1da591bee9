import Activity from 'lucide-react-native/icons/activity'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { Banner, Button, Text, useAction } from '@/ui'

export function PingPanel({ nodeId }) {
	const { nodes } = useClient()
	const [result, setResult] = useState()
	const { run, busy } = useAction(async () => {
		setResult(undefined)
		setResult(await nodes.ping(nodeId))
	})

	return (
		<View style={styles.panel}>
			<Button
				label="Ping"
				icon={Activity}
				busy={busy}
				onPress={run}
				testID="ping"
			/>
			{result?.error ? (
				<Banner
					text={result.error}
					detail="The node may be off or out of range."
					tone="danger"
					testID="ping-result"
				/>
			) : (
				<View
					style={styles.figures}
					aria-live="polite"
					testID={result && 'ping-result'}
				>
					<Figure label="Round trip" value={result && `${result.rttMs} ms`} />
					<Figure
						label="Link quality"
						value={result && `${result.qualityPct}%`}
					/>
				</View>
			)}
		</View>
	)
}

function Figure({ label, value = '–' }) {
	return (
		<View style={styles.figure}>
			<Text variant="title" tabular>
				{value}
			</Text>
			<Text variant="caption" color="muted">
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	panel: { marginTop: space.lg, gap: space.md },
	figures: { flexDirection: 'row' },
	figure: { flex: 1, alignItems: 'center' },
})

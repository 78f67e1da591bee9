import { awaitedSettings } from '@core/nodes/selectors'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import {
	Banner,
	confirm,
	Row,
	Section,
	Segmented,
	showError,
	SwitchRow,
} from '@/ui'
import { describeLora, describeTak } from './describe-bridges'
import { HandheldChannel } from './HandheldChannel'

const PROTOCOLS = [
	{ value: 'none', label: 'Off' },
	{ value: 'meshtastic', label: 'Meshtastic' },
	{ value: 'meshcore', label: 'MeshCore' },
]

const MODES = [
	[
		'dark',
		'Dark',
		'The radio sends nothing. It listens on the team’s private channel.',
	],
	['limited', 'Limited', 'Only the team’s private channel, both ways.'],
	[
		'open',
		'Open',
		'The public channel, both ways. Anyone in range can read and write.',
	],
]

export function BridgeSettings({ node }) {
	const { nodes } = useClient()
	const awaited = awaitedSettings(useStore(nodes.store), node)
	if (!node.grantKey) {
		return (
			<Section
				title="Bridges"
				footer="This node has not reported its settings. They appear when it does."
			/>
		)
	}
	const { loraProtocol, privacyMode, takBridge } = { ...node, ...awaited }
	const change = (changes) => nodes.configure(node.id, changes).catch(showError)

	async function chooseMode(mode) {
		if (mode === privacyMode) return
		const agreed =
			mode !== 'open' ||
			(await confirm({
				title: 'Use the public channel?',
				message:
					'Anyone in range can read the messages that are marked for LoRa, and their texts and positions come in.',
				confirmLabel: 'Use public channel',
			}))
		if (agreed) change({ privacyMode: mode })
	}

	return (
		<>
			<Section
				title="LoRa protocol"
				footer="Choosing one gives this node the key to team positions and to messages marked for LoRa, and lets it replace its radio’s channels. Other chat stays sealed."
			>
				<Segmented
					label="LoRa protocol"
					options={PROTOCOLS}
					value={loraProtocol}
					onChange={(value) => change({ loraProtocol: value })}
					testID="lora-protocol"
				/>
			</Section>
			<Section title="LoRa privacy mode">
				{MODES.map(([mode, title, subtitle]) => (
					<Row
						key={mode}
						title={title}
						subtitle={subtitle}
						selected={mode === privacyMode}
						onPress={() => chooseMode(mode)}
						testID={`privacy-${mode}`}
					/>
				))}
				<Effect
					state={describeLora(node, awaited)}
					shareKey={() => change({ loraProtocol })}
					testID="lora-state"
				/>
				{loraProtocol !== 'none' && privacyMode !== 'open' && (
					<HandheldChannel protocol={loraProtocol} />
				)}
			</Section>
			<Section title="TAK">
				<SwitchRow
					title="TAK bridge"
					subtitle="Team positions become readable by anyone on this node’s network, and the node gets the key to them."
					value={takBridge}
					onChange={(value) => change({ takBridge: value })}
					testID="tak-bridge"
				/>
				<Effect
					state={describeTak(node, awaited)}
					shareKey={() => change({ takBridge })}
					testID="tak-state"
				/>
			</Section>
		</>
	)
}

function Effect({ state, shareKey, testID }) {
	if (!state) return null
	const { needsKey, ...banner } = state
	return (
		<Banner
			{...banner}
			action={needsKey && { label: 'Give key', onPress: shareKey }}
			style={styles.effect}
			testID={testID}
		/>
	)
}

const styles = StyleSheet.create({ effect: { marginTop: space.md } })

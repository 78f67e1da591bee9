import { router } from 'expo-router'
import Layers from 'lucide-react-native/icons/layers'
import Scan from 'lucide-react-native/icons/scan'
import { StyleSheet } from 'react-native'
import { space } from '@/theme'
import { Button, IconButton, Sheet, showError, SwitchRow, Text } from '@/ui'
import {
	canDraw,
	describeLimit,
	describePlace,
	describeState,
	joinFacts,
	mustBeSaved,
	pickable,
} from './describe-layer'
import { useLayers } from './use-layers'

/** `children` are the map's own switches, which follow the layers. */
export function LayerPicker({ open, onClose, children }) {
	return (
		<Sheet open={open} onClose={onClose} title="Layers" testID="layer-picker">
			<Choices onClose={onClose} />
			{children}
			<Button
				label="Manage layers"
				icon={Layers}
				variant="secondary"
				style={styles.manage}
				onPress={() => {
					onClose()
					router.push('/layers')
				}}
				testID="manage-layers"
			/>
		</Sheet>
	)
}

function Choices({ onClose }) {
	const { layers, connected, actions, zoomTo } = useLayers()
	const choices = pickable(layers)
	if (!choices.length) {
		return (
			<Text color="muted" style={styles.empty} testID="picker-empty">
				No layers yet. Import a map file or download a region in Manage layers.
			</Text>
		)
	}

	return choices.map((layer) => {
		const { id, name, location, savedAs } = layer
		const copy = layers.find((other) => other.id === savedAs)
		const isHere = location === 'phone' || connected
		const toggle = (shown) => {
			if (!mustBeSaved(layer)) return actions.setShown(id, shown)
			const change = copy ? actions.remove(copy.id) : actions.saveToPhone(id)
			change.catch(showError)
		}
		return (
			<SwitchRow
				key={id}
				title={name}
				subtitle={copy ? describeState(copy) : describeChoice(layer)}
				value={
					mustBeSaved(layer) ? Boolean(copy) : canDraw(layer) && layer.shown
				}
				onChange={toggle}
				disabled={Boolean(describeLimit(layer))}
				testID={`pick-${name}`}
				trailing={
					<IconButton
						icon={Scan}
						label={`Zoom to ${name}`}
						disabled={!isHere || !canDraw(layer)}
						onPress={() => {
							onClose()
							zoomTo(layer)
						}}
						testID={`zoom-to-${name}`}
					/>
				}
			/>
		)
	})
}

function describeChoice(layer) {
	const needs = layer.location === 'node' && 'Needs a node'
	return describeLimit(layer) ?? joinFacts(needs, describePlace(layer))
}

const styles = StyleSheet.create({
	empty: { marginVertical: space.md },
	manage: { marginTop: space.lg },
})

import { MIN_ZONE_POINTS, zonePointsField } from '@core/annotations/fields'
import { fieldProblem } from '@core/profile/fields'
import Locate from 'lucide-react-native/icons/locate'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Actions } from '@/features/map/sheets/Actions'
import { MapSheet } from '@/features/map/sheets/MapSheet'
import { legFigures, Readout } from '@/features/map/sheets/Readout'
import { useUnits } from '@/features/map/use-preference'
import { Column, showError, Text } from '@/ui'

const TOOLS = { marker: MarkerTool, zone: ZoneTool, measure: MeasureTool }

/** The sheet that stays open while a tool takes taps on the map. */
export function ToolSheet(props) {
	const { positions } = useClient()
	const hasFix = useStore(positions.store, ({ own }) => Boolean(own))
	const Tool = TOOLS[props.panel.name]
	const here = {
		label: 'My position',
		icon: Locate,
		disabled: !hasFix,
		onPress: () => props.addToolPoint(positions.ownTrack.fix),
		testID: 'tool-here',
	}
	return <Tool {...props} here={here} />
}

function MarkerTool({ panel, camera, close, here }) {
	return (
		<MapSheet
			camera={camera}
			title={panel.editing ? 'Move the marker' : 'New marker'}
			subtitle="Tap the map where it belongs"
			onClose={close}
			testID="tool-sheet"
		>
			<Actions buttons={[here]} />
		</MapSheet>
	)
}

function MeasureTool({ panel, camera, close, here }) {
	const [from, to] = panel.points
	const hint = to
		? 'Tap the map to measure again'
		: `Tap the ${from ? 'second' : 'first'} point`
	return (
		<MapSheet
			camera={camera}
			title="Measure"
			subtitle={hint}
			onClose={close}
			testID="tool-sheet"
		>
			<Column gap="md">
				<Readout figures={legFigures(from, to, useUnits())} testID="measure" />
				<Actions buttons={[here]} />
			</Column>
		</MapSheet>
	)
}

function ZoneTool({ panel, camera, open, close }) {
	const { annotations } = useClient()
	const { points, editing } = panel
	const pairs = points.map(({ lat, lon }) => [lat, lon])
	const problem = fieldProblem(zonePointsField, pairs)
	const [refused, setRefused] = useState(null)

	function finish() {
		if (problem) return setRefused(points)
		if (!editing) return open({ type: 'zone-form', draft: { points: pairs } })
		annotations
			.saveZone({ id: editing, points: pairs })
			.then((id) => open({ type: 'annotation', id }), showError)
	}

	const undo = {
		label: 'Undo',
		icon: Undo2,
		disabled: !points.length,
		onPress: () => open({ ...panel, points: points.slice(0, -1) }),
		testID: 'tool-undo',
	}
	return (
		<MapSheet
			camera={camera}
			title={editing ? 'Redraw the zone' : 'New zone'}
			subtitle={
				points.length < MIN_ZONE_POINTS
					? 'Tap the map at each corner'
					: `${points.length} corners`
			}
			onClose={close}
			testID="tool-sheet"
		>
			<Column gap="md">
				{refused === points && (
					<Text role="alert" color="danger" testID="tool-problem">
						{problem}
					</Text>
				)}
				<Actions
					buttons={[
						undo,
						{
							label: 'Done',
							variant: 'primary',
							onPress: finish,
							testID: 'tool-done',
						},
					]}
				/>
			</Column>
		</MapSheet>
	)
}

import { cornersOf } from '@core/annotations/fields'
import { boundsOf } from '@core/geo/bounds'
import { distanceToEdge, isInside } from '@core/geo/polygon'
import { formatDistance } from '@core/geo/units'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Actions } from '@/features/map/sheets/Actions'
import { Coordinates } from '@/features/map/sheets/Coordinates'
import { MapSheet } from '@/features/map/sheets/MapSheet'
import { legFigures, Readout } from '@/features/map/sheets/Readout'
import { useEachSecond } from '@/features/map/use-map-shown'
import { useUnits } from '@/features/map/use-preference'
import { Column, confirm, showError } from '@/ui'
import { useByline } from './use-byline'
import { ZoneAlertState } from './ZoneAlertState'

function zoneFigures({ points }, own, units) {
	const corners = cornersOf(points)
	return [
		{
			id: 'side',
			label: 'You are',
			value: !own ? '–' : isInside(own, corners) ? 'Inside' : 'Outside',
		},
		{
			id: 'edge',
			label: 'Nearest edge',
			value: own ? formatDistance(distanceToEdge(own, corners), units) : '–',
		},
	]
}

export function AnnotationSheet({ panel, camera, open, close, startTool }) {
	const { annotations, positions, team } = useClient()
	const units = useUnits()
	const bylineOf = useByline()
	const own = useEachSecond(
		useCallback(() => positions.currentFix(), [positions]),
	)
	const hasTeam = useStore(team.store, ({ joined }) => joined)
	const item = useStore(annotations.store, ({ markers, zones }) =>
		[...markers, ...zones].find(({ id }) => id === panel.id),
	)
	// A teammate may delete it while it is open.
	if (!item) return null

	const { id, isPrivate } = item
	const isZone = item.kind === 'geofence'
	const tool = isZone ? 'zone' : 'marker'
	const title = item.title ?? item.name

	async function remove() {
		const message = isPrivate
			? 'This cannot be undone.'
			: 'It is deleted for the whole team. This cannot be undone.'
		if (
			!(await confirm({
				title: `Delete ${title}?`,
				message,
				confirmLabel: 'Delete',
				destructive: true,
			}))
		)
			return
		await annotations.remove(id)
		close()
	}

	const buttons = [
		{
			label: 'Edit',
			onPress: () => open({ type: `${tool}-form`, draft: item }),
			testID: 'annotation-edit',
		},
		{
			label: isZone ? 'Redraw' : 'Move',
			onPress: () => startTool(tool, { editing: id }),
			testID: 'annotation-move',
		},
		{
			label: 'Delete',
			variant: 'danger',
			onPress: () => remove().catch(showError),
			testID: 'annotation-delete',
		},
		isPrivate &&
			hasTeam && {
				label: 'Share with the team',
				variant: 'primary',
				onPress: () => annotations.decideSharing([id], true).catch(showError),
				testID: 'annotation-share',
			},
	]
	return (
		<MapSheet
			camera={camera}
			focus={isZone ? boundsOf(cornersOf(item.points)) : item}
			goThere={panel.goThere}
			title={title}
			subtitle={bylineOf(item)}
			onClose={close}
			testID="annotation-sheet"
		>
			<Column gap="md">
				<Readout
					figures={
						isZone
							? zoneFigures(item, own, units)
							: legFigures(own, item, units)
					}
					testID={tool}
				/>
				{!isZone && <Coordinates point={item} />}
				{item.alertOnExit && <ZoneAlertState />}
				<Actions buttons={buttons} />
			</Column>
		</MapSheet>
	)
}

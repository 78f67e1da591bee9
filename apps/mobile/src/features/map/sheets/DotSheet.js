import { formatAge } from '@core/geo/age'
import { compassPoint, formatBearing, formatDistance } from '@core/geo/units'
import { router } from 'expo-router'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Button, Column, Text } from '@/ui'
import { useEachSecond } from '../use-map-shown'
import { useUnits } from '../use-preference'
import { Actions } from './Actions'
import { Coordinates } from './Coordinates'
import { describeAges, originOf } from './describe-teammate'
import { MapSheet } from './MapSheet'
import { legFigures, Readout } from './Readout'

const accuracyFigure = ({ accuracy }, units) => ({
	id: 'accuracy',
	label: 'Accuracy',
	value: accuracy === null ? '–' : `±${formatDistance(accuracy, units)}`,
})

export function DotSheet(props) {
	const isOwn = props.panel.id === useClient().positions.ownTrack.deviceId
	return isOwn ? <OwnSheet {...props} /> : <TeammateSheet {...props} />
}

function TeammateSheet({ panel, camera, close }) {
	const { positions } = useClient()
	const units = useUnits()
	const { teammate, own } = useEachSecond(
		useCallback(
			() => ({
				teammate: positions
					.teammates()
					.find(({ deviceId }) => deviceId === panel.id),
				own: positions.currentFix(),
			}),
			[positions, panel.id],
		),
	)
	const isFollowing = useStore(
		camera.store,
		({ following }) => following === panel.id,
	)
	if (!teammate) return null

	const { fix, label, status } = teammate
	const [seen, heard] = describeAges(teammate)

	return (
		<MapSheet
			camera={camera}
			focus={fix}
			goThere={panel.goThere}
			title={label}
			subtitle={
				<Text
					variant="caption"
					color={status === 'live' ? 'muted' : 'warning'}
					medium={status !== 'live'}
					testID="teammate-age"
				>
					{[seen, originOf(teammate)].filter(Boolean).join(' · ')}
				</Text>
			}
			onClose={close}
			testID="teammate-sheet"
		>
			<Column gap="md">
				{heard && (
					<Text variant="caption" color="muted">
						{fix ? `${heard}, with no newer fix` : heard}
					</Text>
				)}
				{fix ? (
					<>
						<Readout
							figures={[
								...legFigures(own, fix, units),
								accuracyFigure(fix, units),
							]}
							testID="teammate"
						/>
						<Coordinates point={fix} />
					</>
				) : (
					<Text color="muted">
						They appear on the map once their phone has a GPS fix.
					</Text>
				)}
				<Actions
					buttons={[
						fix && {
							label: isFollowing ? 'Following' : 'Follow',
							icon: LocateFixed,
							'aria-pressed': isFollowing,
							onPress: () =>
								isFollowing ? camera.release() : camera.follow(panel.id),
							testID: 'teammate-follow',
						},
						{
							label: 'Open chat',
							icon: MessageSquare,
							variant: 'primary',
							onPress: () => router.navigate('/chat'),
							testID: 'teammate-chat',
						},
					]}
				/>
			</Column>
		</MapSheet>
	)
}

function OwnSheet({ camera, open, close }) {
	const { book, ownTrack } = useClient().positions
	const units = useUnits()
	const { fix, ageMs } = useEachSecond(
		useCallback(
			() => ({ fix: ownTrack.fix, ageMs: ownTrack.fixAgeMs(book.now()) }),
			[book, ownTrack],
		),
	)
	const heading =
		fix.heading === null
			? '–'
			: `${formatBearing(fix.heading)} ${compassPoint(fix.heading)}`
	return (
		<MapSheet
			camera={camera}
			focus={fix}
			title="You"
			subtitle={`GPS fix ${formatAge(ageMs)}`}
			onClose={close}
			testID="own-sheet"
		>
			<Column gap="md">
				<Readout
					figures={[
						{ id: 'heading', label: 'Heading', value: heading },
						accuracyFigure(fix, units),
					]}
					testID="own"
				/>
				<Coordinates point={fix} />
				<Button
					label="Drop a marker here"
					icon={MapPinPlus}
					variant="secondary"
					onPress={() =>
						open({ type: 'marker-form', draft: { lat: fix.lat, lon: fix.lon } })
					}
				/>
			</Column>
		</MapSheet>
	)
}

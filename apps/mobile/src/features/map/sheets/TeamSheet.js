import { bearing, distance } from '@core/geo/sphere'
import { compassPoint, formatDistance } from '@core/geo/units'
import { STALE_COLOR } from '@core/scene/colors'
import Users from 'lucide-react-native/icons/users'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { Avatar, Button, EmptyState, Row, Sheet, Text } from '@/ui'
import { useEachSecond } from '../use-map-shown'
import { useUnits } from '../use-preference'
import { describeAges, originOf } from './describe-teammate'

const PAGE = 30

function nearestFirst(teammates, own) {
	const metres = ({ fix }) =>
		!fix ? Number.MAX_VALUE : own ? distance(own, fix) : 0
	return [...teammates].sort(
		(a, b) => metres(a) - metres(b) || a.label.localeCompare(b.label),
	)
}

/** The whole team, or with `panel.ids` those who stand together. */
export function TeamSheet({ panel, open, close }) {
	const { positions } = useClient()
	const { teammates, own } = useEachSecond(
		useCallback(
			() => ({
				teammates: positions
					.teammates()
					.filter(({ deviceId }) => panel.ids?.includes(deviceId) ?? true),
				own: positions.currentFix(),
			}),
			[positions, panel.ids],
		),
	)
	// Sorted once: rows that trade places under a finger open the wrong person.
	const [order] = useState(
		() =>
			new Map(
				nearestFirst(teammates, own).map(({ deviceId }, i) => [deviceId, i]),
			),
	)
	const [count, setCount] = useState(PAGE)
	const placeOf = ({ deviceId }) => order.get(deviceId) ?? order.size
	const listed = [...teammates].sort((a, b) => placeOf(a) - placeOf(b))
	const ownId = positions.ownTrack.deviceId

	const choose = ({ deviceId }) =>
		open({ type: 'dot', id: deviceId, goThere: !panel.ids })

	return (
		<Sheet
			open
			onClose={close}
			title={panel.ids ? 'Standing together' : 'Team'}
			subtitle={own && listed.length > 1 ? 'Nearest first' : undefined}
			testID="team-sheet"
		>
			{panel.ids?.includes(ownId) && (
				<OwnRow onPress={() => choose({ deviceId: ownId })} />
			)}
			{listed.slice(0, count).map((teammate) => (
				<TeammateRow
					key={teammate.deviceId}
					teammate={teammate}
					own={own}
					onPress={() => choose(teammate)}
				/>
			))}
			{listed.length > count && (
				<Button
					label={`Show the other ${listed.length - count}`}
					variant="quiet"
					onPress={() => setCount(Infinity)}
				/>
			)}
			{!listed.length && (
				<EmptyState
					icon={Users}
					title="Nobody else yet"
					text="Teammates appear here when they join a node with the team passphrase."
				/>
			)}
		</Sheet>
	)
}

function OwnRow({ onPress }) {
	const { callsign, color } = useClient().profile.store.getState()
	return (
		<Row
			leading={<Avatar callsign={callsign} color={color} />}
			title="You"
			onPress={onPress}
		/>
	)
}

function TeammateRow({ teammate, own, onPress }) {
	const units = useUnits()
	const { label, color, fix, status } = teammate
	const isLive = status === 'live'
	return (
		<Row
			leading={<Avatar callsign={label} color={isLive ? color : STALE_COLOR} />}
			title={label}
			subtitle={
				<Text variant="caption" color={isLive ? 'muted' : 'warning'}>
					{[describeAges(teammate).join('\n'), originOf(teammate)]
						.filter(Boolean)
						.join(' · ')}
				</Text>
			}
			onPress={onPress}
			testID={`team-row-${label}`}
		>
			{own && fix && (
				<View style={{ alignItems: 'flex-end' }}>
					<Text variant="label" tabular>
						{formatDistance(distance(own, fix), units)}
					</Text>
					<Text variant="caption" color="muted">
						{compassPoint(bearing(own, fix))}
					</Text>
				</View>
			)}
		</Row>
	)
}

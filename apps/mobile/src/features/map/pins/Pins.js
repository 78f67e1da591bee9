import { DOT_RADIUS } from '@core/scene/dot-looks'
import {
	MARKER_RADIUS,
	NODE_RADIUS,
	PLACE_RADIUS,
	VERTEX_RADIUS,
} from '@core/scene/overlay'
import { RANKS } from '@core/scene/ranks'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { memo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { markerIcon } from '@/features/annotations/marker-icons'
import { makeStyles, radius } from '@/theme'
import { Icon } from '@/ui'
import { IMPORTED_LOOK } from '../renderer/imported-look'
import { Dot } from './Dot'
import { PinLabel } from './PinLabel'

const KINDS = {
	own: { Body: Dot, radius: DOT_RADIUS, testID: () => 'dot-own' },
	teammate: {
		Body: Dot,
		radius: DOT_RADIUS,
		testID: ({ name }) => `dot-${name}`,
	},
	marker: {
		Body: MarkerBadge,
		radius: MARKER_RADIUS,
		testID: ({ name }) => `marker-${name}`,
	},
	node: {
		Body: NodeBadge,
		radius: NODE_RADIUS,
		testID: ({ name }) => `map-node-${name}`,
	},
	place: {
		Body: Place,
		radius: PLACE_RADIUS,
		testID: ({ name }) => `place-${name}`,
	},
	vertex: { Body: Vertex, radius: VERTEX_RADIUS, testID: ({ id }) => id },
	// A native map will not place a view without a size.
	zone: { radius: 1, testID: ({ name }) => `zone-${name}` },
	note: { radius: 1, testID: ({ id }) => `note-${id}` },
}

/** The same views on every renderer. `Anchor` is the renderer's way to hold one to the ground. */
export const Pins = memo(function Pins({ scene, Anchor }) {
	const pins = useStore(scene.pins.store, (state) => state.pins)
	return pins.map((pin) => (
		<Pin key={pin.id} pin={pin} scene={scene} Anchor={Anchor} />
	))
})

const Pin = memo(function Pin({ pin, scene, Anchor }) {
	const { Body, radius: half, testID } = KINDS[pin.kind]
	const size = 2 * half
	const isDot = Body === Dot
	return (
		<Anchor
			scene={scene}
			id={pin.id}
			size={size}
			zIndex={2 * (RANKS.place - pin.rank) + (pin.label ? 1 : 0)}
		>
			<View
				aria-hidden
				collapsable={false}
				style={{ width: size, height: size }}
				testID={testID(pin)}
			>
				{Body && <Body pin={pin} />}
				{pin.label && (
					<PinLabel
						label={pin.label}
						selected={pin.selected && !isDot}
						color={
							isDot && pin.label.lines.length === 1 ? pin.color : undefined
						}
						centre={half}
					/>
				)}
			</View>
		</Anchor>
	)
})

function MarkerBadge({ pin }) {
	const styles = useStyles()
	return (
		<View style={[styles.badge, pin.selected && styles.selected]}>
			<Icon
				icon={markerIcon(pin.icon).icon}
				size={18}
				color={pin.selected ? 'onPrimary' : 'background'}
			/>
		</View>
	)
}

function NodeBadge({ pin }) {
	const styles = useStyles()
	return (
		<View
			style={[
				styles.badge,
				styles.node,
				pin.color && { borderColor: pin.color },
			]}
		>
			<Icon icon={RadioTower} size={16} />
		</View>
	)
}

function Place({ pin }) {
	return (
		<View
			style={[
				useStyles().place,
				{ backgroundColor: pin.color ?? IMPORTED_LOOK['icon-color'] },
			]}
		/>
	)
}

function Vertex() {
	return <View style={useStyles().vertex} />
}

const useStyles = makeStyles(({ colors }) => ({
	badge: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.sm + 2,
		borderWidth: 2,
		borderColor: colors.background,
		backgroundColor: colors.text,
	},
	selected: { backgroundColor: colors.primary },
	node: { borderColor: colors.text, backgroundColor: colors.background },
	place: {
		flex: 1,
		borderRadius: radius.pill,
		borderWidth: 1.5,
		borderColor: colors.onTeam,
	},
	vertex: {
		flex: 1,
		borderRadius: radius.pill,
		borderWidth: 4,
		borderColor: colors.text,
		backgroundColor: colors.background,
	},
}))

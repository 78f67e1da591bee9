import { hasPlace, layOutNodes } from '@core/nodes/topology-layout'
import { useIsFocused } from 'expo-router'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useEffect, useMemo } from 'react'
import { View } from 'react-native'
import Animated, {
	cancelAnimation,
	Easing,
	useAnimatedProps,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated'
import Svg, { Line, Path } from 'react-native-svg'
import { makeStyles, radius, size, space, useTheme } from '@/theme'
import { Icon, Text, Touchable } from '@/ui'
import { openNode } from './open-node'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const DOT_SPACING = 18
const DOT_STEP_MS = 900
const DISC_SIZE = 34
const NAME_WIDTH = 104

export function TopologyGraph({ nodes, links, width, height }) {
	const styles = useStyles()
	const { colors } = useTheme()
	const { points, dividerY } = useMemo(
		() => layOutNodes(nodes, { width, height }),
		[nodes, width, height],
	)
	const ends = ({ from, to }) => [points[from.id], points[to.id]]
	const allLinks = links
		.map(ends)
		.map(([a, b]) => `M${a.x} ${a.y}L${b.x} ${b.y}`)
		.join('')

	return (
		<View style={[styles.graph, { height }]}>
			<Svg width={width} height={height} aria-hidden>
				{[...links].reverse().map((link) => {
					const [a, b] = ends(link)
					return (
						<Line
							key={link.id}
							{...{ x1: a.x, y1: a.y, x2: b.x, y2: b.y }}
							stroke={link.color}
							strokeWidth={link.width}
							testID={`link-${link.from.name}-${link.to.name}`}
						/>
					)
				})}
				{links.length > 0 && (
					<FlowingDots path={allLinks} color={colors.surface} />
				)}
			</Svg>
			{nodes.some(hasPlace) && (
				<View style={styles.north} pointerEvents="none">
					<Icon icon={ArrowUp} size={16} color="muted" />
					<Text variant="caption" color="muted">
						N
					</Text>
				</View>
			)}
			{dividerY !== null && (
				<View
					style={[
						styles.unplaced,
						dividerY > 0 && styles.divided,
						{ top: dividerY },
					]}
					pointerEvents="none"
				>
					<Text variant="caption" color="muted">
						No GPS position
					</Text>
				</View>
			)}
			{nodes.map((node) => (
				<NodeMark key={node.id} node={node} {...points[node.id]} />
			))}
		</View>
	)
}

/** One path for all links, so a dense mesh costs no more to animate than a pair. */
function FlowingDots({ path, color }) {
	const offset = useSharedValue(0)
	const focused = useIsFocused()
	useEffect(() => {
		if (!focused) return undefined
		const step = { duration: DOT_STEP_MS, easing: Easing.linear }
		offset.set(0)
		offset.set(withRepeat(withTiming(DOT_SPACING, step), -1))
		return () => cancelAnimation(offset)
	}, [offset, focused])
	const moving = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }))

	return (
		<AnimatedPath
			d={path}
			stroke={color}
			strokeWidth={2}
			strokeLinecap="round"
			strokeDasharray={[2, DOT_SPACING - 2]}
			animatedProps={moving}
			testID="link-flow"
		/>
	)
}

function NodeMark({ node, x, y }) {
	const styles = useStyles()
	const own = node.hops === 0
	const name = node.online ? node.name : `${node.name} (silent)`
	return (
		<View
			style={[
				styles.mark,
				{ left: x - NAME_WIDTH / 2, top: y - size.target / 2 },
			]}
			pointerEvents="box-none"
		>
			<Touchable
				label={own ? `${name}, your node` : name}
				onPress={() => openNode(node)}
				style={styles.target}
				testID={`graph-node-${node.name}`}
			>
				<View
					style={[
						styles.disc,
						own && styles.own,
						!node.online && styles.silent,
					]}
				>
					<Icon
						icon={RadioTower}
						size={18}
						color={own ? 'onPrimary' : node.online ? 'primary' : 'muted'}
					/>
				</View>
			</Touchable>
			<Text
				variant="caption"
				medium
				numberOfLines={1}
				style={styles.name}
				aria-hidden
			>
				{name}
			</Text>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	graph: {
		borderRadius: radius.md,
		backgroundColor: colors.surface,
		overflow: 'hidden',
	},
	north: {
		position: 'absolute',
		top: space.sm,
		right: space.sm,
		alignItems: 'center',
	},
	unplaced: {
		position: 'absolute',
		left: 0,
		right: 0,
		paddingHorizontal: space.md,
		paddingTop: space.xs,
	},
	divided: { borderTopWidth: 1, borderTopColor: colors.border },
	mark: { position: 'absolute', width: NAME_WIDTH, alignItems: 'center' },
	target: {
		width: size.target,
		height: size.target,
		borderRadius: radius.pill,
		alignItems: 'center',
		justifyContent: 'center',
	},
	disc: {
		width: DISC_SIZE,
		height: DISC_SIZE,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.primary,
		backgroundColor: colors.background,
		alignItems: 'center',
		justifyContent: 'center',
	},
	own: { backgroundColor: colors.primary },
	silent: { borderColor: colors.muted, borderStyle: 'dashed' },
	name: {
		maxWidth: NAME_WIDTH,
		marginTop: -space.xs,
		paddingHorizontal: space.xs,
		borderRadius: radius.sm,
		backgroundColor: colors.surface,
	},
}))

import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { makeStyles, space } from '@/theme'
import { Icon, Text, Touchable } from '@/ui'
import { describeBattery, describeReach, describeSignal } from './describe-node'
import { NodeChips } from './NodeChips'
import { openNode } from './open-node'

export function NodeRow({ node, now }) {
	const styles = useStyles()
	return (
		<Touchable
			onPress={() => openNode(node)}
			style={styles.row}
			testID={`node-${node.name}`}
		>
			<View style={styles.content}>
				<View style={styles.line}>
					<Text variant="label" style={styles.name}>
						{node.name}
					</Text>
					<Text
						color={node.online ? 'muted' : 'danger'}
						variant="caption"
						tabular
					>
						{describeReach(node, now)}
					</Text>
				</View>
				<Text variant="caption" color="muted" tabular>
					Signal {describeSignal(node)} · Battery {describeBattery(node)}
				</Text>
				<NodeChips node={node} />
			</View>
			<Icon icon={ChevronRight} size={20} color="muted" />
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		paddingVertical: space.md,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	content: { flex: 1, gap: space.xs },
	line: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		columnGap: space.sm,
	},
	name: { flexShrink: 1 },
}))

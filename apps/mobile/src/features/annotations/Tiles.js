import { View } from 'react-native'
import { makeStyles, radius, space } from '@/theme'
import { Icon, Text, Touchable } from '@/ui'

/** Large targets with an icon over a word, up to four in a row. Those with `selected` are a choice. */
export function Tiles({ tiles, label }) {
	const styles = useStyles()
	return (
		<View
			role={label ? 'radiogroup' : undefined}
			aria-label={label}
			style={styles.grid}
		>
			{tiles.map(({ icon, label: name, selected, ...props }) => {
				const isChoice = selected !== undefined
				const ink = selected ? 'onPrimary' : isChoice ? 'text' : 'primary'
				return (
					<Touchable
						key={name}
						role={isChoice ? 'radio' : 'button'}
						aria-checked={selected}
						style={[
							styles.tile,
							isChoice && styles.choice,
							selected && styles.chosen,
						]}
						{...props}
					>
						<Icon icon={icon} size={isChoice ? 24 : 28} color={ink} />
						<Text variant={isChoice ? 'caption' : 'label'} medium color={ink}>
							{name}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
	tile: {
		flexGrow: 1,
		flexBasis: '21%',
		alignItems: 'center',
		gap: space.xs,
		paddingVertical: space.lg,
		borderRadius: radius.md,
		backgroundColor: colors.primarySurface,
	},
	choice: { paddingVertical: space.sm, backgroundColor: colors.surface },
	chosen: { backgroundColor: colors.primary },
}))

import { View } from 'react-native'
import { makeStyles, radius, space } from '@/theme'
import { Button, Column, Screen, Text } from '@/ui'

export function WizardPage({ wizard, title, lead, children, ...props }) {
	const styles = useStyles()
	const { number, count, back, exit } = wizard
	return (
		<Screen
			back={back}
			subtitle={`Mesh Team setup · ${number} of ${count}`}
			actions={
				<Button
					label="Exit"
					variant="quiet"
					compact
					onPress={exit}
					testID="wizard-exit"
				/>
			}
			banner={
				<View style={styles.steps}>
					{Array.from({ length: count }, (_, step) => (
						<View
							key={step}
							style={[styles.step, step < number && styles.done]}
						/>
					))}
				</View>
			}
			{...props}
		>
			<Column gap="xl" style={styles.page}>
				<Column gap="sm">
					<Text variant="title" role="heading" aria-level={1}>
						{title}
					</Text>
					{lead && <Text color="muted">{lead}</Text>}
				</Column>
				{children}
			</Column>
		</Screen>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	steps: { flexDirection: 'row', gap: space.xs },
	step: {
		flex: 1,
		height: space.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.border,
	},
	done: { backgroundColor: colors.primary },
	page: { paddingTop: space.xl },
}))

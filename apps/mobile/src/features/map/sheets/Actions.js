import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Button } from '@/ui'

/** Buttons that share a row, and wrap when their labels are long. Falsy entries are left out. */
export function Actions({ buttons }) {
	return (
		<View style={styles.row}>
			{buttons.filter(Boolean).map((button) => (
				<Button
					key={button.testID}
					compact
					variant="secondary"
					style={styles.button}
					{...button}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
	button: { flexGrow: 1 },
})

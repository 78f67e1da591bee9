import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Text } from './Text'

export function Section({ title, footer, children, style, ...props }) {
	return (
		<View style={[styles.section, style]} {...props}>
			{title ? (
				<Text
					role="heading"
					aria-level={2}
					variant="caption"
					color="muted"
					medium
					style={styles.title}
				>
					{title}
				</Text>
			) : null}
			{children}
			{footer ? (
				<Text variant="caption" color="muted" style={styles.footer}>
					{footer}
				</Text>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create({
	section: { marginTop: space.xl },
	title: { marginBottom: space.xs },
	footer: { marginTop: space.sm },
})

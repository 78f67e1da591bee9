import { Text as NativeText, StyleSheet } from 'react-native'
import { fonts, type, useColor } from '@/theme'

export function Text({
	variant = 'body',
	color = 'text',
	center,
	tabular,
	medium,
	style,
	...props
}) {
	return (
		<NativeText
			style={[
				variants[variant],
				{ color: useColor(color) },
				center && styles.center,
				tabular && styles.tabular,
				medium && styles.medium,
				style,
			]}
			{...props}
		/>
	)
}

const variants = StyleSheet.create({ ...type })
const styles = StyleSheet.create({
	center: { textAlign: 'center' },
	tabular: { fontVariant: ['tabular-nums'] },
	medium: { fontFamily: fonts.medium },
})

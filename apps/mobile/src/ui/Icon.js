import { View } from 'react-native'
import { useColor } from '@/theme'

/** Icons are decoration: the control or text beside one carries the label. */
export function Icon({ icon: Drawing, size = 24, color = 'text', ...props }) {
	return (
		<View aria-hidden {...props}>
			<Drawing size={size} color={useColor(color)} />
		</View>
	)
}

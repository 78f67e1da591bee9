import { View } from 'react-native'
import { space } from '@/theme'

/** Children one under another, a spacing step apart. */
export function Column({ gap = 'lg', style, ...props }) {
	return <View style={[{ gap: space[gap] }, style]} {...props} />
}

import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular'
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium'
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold'
import { useFonts } from 'expo-font'
import { Platform } from 'react-native'

/** True once text may be drawn. A browser redraws it when the font arrives; a phone would not. */
export function useRubik() {
	const [loaded, error] = useFonts({
		Rubik_400Regular,
		Rubik_500Medium,
		Rubik_700Bold,
	})
	return Platform.OS === 'web' || loaded || Boolean(error)
}

import * as SplashScreen from 'expo-splash-screen'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect } from 'react'
import { Button, EmptyState, Screen, Text } from '@/ui'

export function CrashScreen({ error, retry }) {
	useEffect(() => {
		SplashScreen.hide()
	}, [])
	return (
		<Screen scroll={false} testID="crash">
			<EmptyState
				icon={TriangleAlert}
				title="This screen stopped working"
				text="Your messages and markers are kept."
			>
				<Button label="Open it again" onPress={retry} />
				<Text variant="caption" color="muted" center selectable>
					{error.message}
				</Text>
			</EmptyState>
		</Screen>
	)
}

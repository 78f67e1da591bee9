import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ClientProvider, PerTeam } from '@/client/ClientProvider'
import { startClient, useStartup } from '@/client/startup'
import { useTheme } from '@/theme'
import { useRubik } from '@/theme/use-rubik'
import { Overlays } from '@/ui/Overlays'
import { AppServices } from './AppServices'
import { StartupScreen } from './StartupScreen'

SplashScreen.preventAutoHideAsync()

export function RootLayout() {
	const { dark, colors } = useTheme()
	const startup = useStartup()
	const ready = useRubik() && startup.state !== 'starting'

	useEffect(() => {
		startClient()
	}, [])
	useEffect(() => {
		if (ready) SplashScreen.hide()
	}, [ready])

	const base = dark ? DarkTheme : DefaultTheme
	const navigationTheme = {
		...base,
		colors: { ...base.colors, background: colors.background },
	}

	return (
		<GestureHandlerRootView
			style={{ flex: 1, backgroundColor: colors.background }}
		>
			<StatusBar style="auto" />
			{!ready ? null : startup.client ? (
				<ClientProvider client={startup.client}>
					<ThemeProvider value={navigationTheme}>
						<Stack screenOptions={{ headerShown: false }} />
					</ThemeProvider>
					<PerTeam>
						<AppServices />
					</PerTeam>
				</ClientProvider>
			) : (
				<StartupScreen {...startup} />
			)}
			<Overlays />
		</GestureHandlerRootView>
	)
}

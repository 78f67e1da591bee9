import { Redirect, Tabs, useIsFocused } from 'expo-router'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { PerTeam, useClient } from '@/client/ClientProvider'
import { AboveTabBar } from '@/ui/Screen'
import { TabBar, TABS } from './TabBar'

// From here up, height is scarcer than width, so the tabs move to the side.
const RAIL_FROM_WIDTH = 840

export function TabsLayout() {
	const setupDone = useStore(useClient().profile.store, (own) => own.setupDone)
	const rail = useWindowDimensions().width >= RAIL_FROM_WIDTH
	if (!setupDone) return <Redirect href="/setup" />

	return (
		<AboveTabBar value={!rail}>
			<Tabs
				tabBar={(props) => <TabBar {...props} rail={rail} />}
				screenLayout={({ children }) => <Scene>{children}</Scene>}
				screenOptions={{
					headerShown: false,
					tabBarPosition: rail ? 'left' : 'bottom',
				}}
			>
				{TABS.map(({ route }) => (
					<Tabs.Screen key={route} name={route} />
				))}
			</Tabs>
		</AboveTabBar>
	)
}

function Scene({ children }) {
	// A browser keeps the other tabs underneath, where the Tab key would still reach them.
	const covered = !useIsFocused() && Platform.OS === 'web'
	return (
		<View style={[styles.scene, covered && styles.covered]}>
			<PerTeam>{children}</PerTeam>
		</View>
	)
}

const styles = StyleSheet.create({
	scene: { flex: 1 },
	covered: { visibility: 'hidden' },
})

import { MAP_COLORS } from '@core/scene/colors'
import { layersInSight, placesInSight } from '@core/scene/layers-in-sight'
import { buildOverlay } from '@core/scene/overlay'
import { useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useClient } from '@/client/ClientProvider'
import { useLayerSources } from '@/features/layers/use-layer-sources'
import { useHealthOverlay } from '@/features/mesh/health-overlay'
import { keepAppOffline } from '@/platform/keep-offline'
import { useTheme } from '@/theme'
import { MapControls } from './controls/MapControls'
import { MapPanels } from './MapPanels'
import { MapRenderer } from './renderer/MapRenderer'
import { useMapShown } from './use-map-shown'
import { toolOnMap, usePanel } from './use-panel'
import { usePreference, useUnits } from './use-preference'
import { useScene } from './use-scene'

export function MapScreen() {
	const { annotations } = useClient()
	const theme = useTheme().dark ? 'dark' : 'light'
	const scene = useScene()
	const layers = useLayersInSight(scene.camera)
	const panels = usePanel(scene, annotations)
	const [isReady, setReady] = useState(false)
	const [failure, setFailure] = useState(null)
	const markReady = useCallback(() => {
		setReady(true)
		// Only now, so that it does not compete with the first map for the Wi-Fi.
		keepAppOffline()
	}, [])

	return (
		<View
			style={[styles.screen, { backgroundColor: MAP_COLORS[theme].land }]}
			testID="map-screen"
		>
			<View
				style={StyleSheet.absoluteFill}
				onLayout={({ nativeEvent: { layout } }) => scene.camera.resized(layout)}
				testID={isReady ? 'map' : 'map-loading'}
			>
				<MapRenderer
					scene={scene}
					theme={theme}
					layers={layers}
					onPress={panels.press}
					onLongPress={panels.longPress}
					onReady={markReady}
					onFailure={setFailure}
				/>
			</View>
			<SceneContent
				scene={scene}
				layers={layers}
				theme={theme}
				panel={panels.panel}
			/>
			<MapControls
				camera={scene.camera}
				layers={layers}
				failure={failure}
				panels={panels}
			/>
			<MapPanels camera={scene.camera} {...panels} />
		</View>
	)
}

function useLayersInSight(camera) {
	const layers = useLayerSources()
	const view = useStore(camera.store, (state) =>
		layers.some(({ type }) => type === 'image') ? state.restingView : null,
	)
	return useShallow(() => (view ? layersInSight(layers, view) : layers))()
}

/** Hands the scene what React knows. It draws nothing, so its renders cost the screen nothing. */
function SceneContent({ scene, layers, theme, panel }) {
	const { annotations, voice } = useClient()
	const { markers, zones } = useStore(annotations.store)
	const talkerId = useStore(voice.store, (talk) => talk.talkerId)
	const [showsHealth] = usePreference('showsMeshHealth')
	const health = useHealthOverlay(useMapShown() && showsHealth)
	const view = useStore(scene.camera.store, (state) =>
		layers.some(({ data }) => data) ? state.restingView : null,
	)
	const units = useUnits()
	const selectedId = panel?.id ?? panel?.editing ?? panel?.draft?.id ?? null

	useEffect(
		() => scene.setLook({ theme, selectedId, talkerId }),
		[scene, theme, selectedId, talkerId],
	)
	useEffect(() => {
		const tool = toolOnMap(panel)
		const places = view ? placesInSight(layers, view) : []
		scene.setOverlay(
			buildOverlay({
				markers,
				zones,
				places,
				health,
				tool,
				selectedId,
				units,
				theme,
			}),
		)
	}, [
		scene,
		markers,
		zones,
		layers,
		view,
		health,
		panel,
		selectedId,
		units,
		theme,
	])
	return null
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } })

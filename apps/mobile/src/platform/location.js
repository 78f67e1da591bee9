import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { permissionState } from './permission-state'

const LOCKED_TASK = 'mesh-team-location'
const FIX_OPTIONS = {
	accuracy: Location.Accuracy.Highest,
	timeInterval: 1000,
	// With any other value, someone standing still gets no fixes and turns grey.
	distanceInterval: 0,
	// The dialog belongs to Google's network location service.
	mayShowUserSettingsDialog: false,
}
const LOCKED_OPTIONS = {
	...FIX_OPTIONS,
	activityType: Location.ActivityType.Fitness,
	// iOS would never resume them for an app in the background.
	pausesUpdatesAutomatically: false,
	showsBackgroundLocationIndicator: true,
	// Started while the app is in front, neither system needs the "always" permission.
	foregroundService: {
		notificationTitle: 'Sharing your position',
		notificationBody:
			'Your team sees you, and zone alerts work, while the screen is locked.',
		killServiceOnDestroy: true,
	},
}

/** The watch and the task deliver the same fixes, not in step. One further behind than this means the clock was set. */
const CLOCK_STEP_MS = 60_000

export const canLocateWhileLocked = true

const permissionListeners = new Set()
let onLockedFix = null
let newestTimestamp = -Infinity
let lockedChange = Promise.resolve()

export async function getLocationPermission() {
	return permissionState(await Location.getForegroundPermissionsAsync())
}

export async function requestLocationPermission() {
	const state = permissionState(
		await Location.requestForegroundPermissionsAsync(),
	)
	for (const listener of permissionListeners) listener(state)
	return state
}

export function onLocationPermissionChange(listener) {
	permissionListeners.add(listener)
	return () => permissionListeners.delete(listener)
}

/**
 * A fix's time may come from the satellites while the phone's clock is wrong,
 * so only the first of a watch, which may be an old cached one, is aged by that clock.
 */
function deliver(locations, onFix, { mayBeCached }) {
	const now = mayBeCached ? Date.now() : locations.at(-1).timestamp
	for (const { coords, timestamp } of locations) {
		const behindMs = newestTimestamp - timestamp
		if (behindMs >= 0 && behindMs < CLOCK_STEP_MS) continue
		newestTimestamp = timestamp
		onFix({
			lat: coords.latitude,
			lon: coords.longitude,
			accuracy: coords.accuracy,
			// Android says 0, due north, when it has no heading.
			heading: coords.speed > 0.5 ? coords.heading : null,
			ageMs: now - timestamp,
		})
	}
}

/** Returns the function that ends the watch. `onProblem` hears that location is switched off. */
export function watchLocation({ onFix, onProblem }) {
	let mayBeCached = true
	let isWatching = true
	const started = Location.watchPositionAsync(FIX_OPTIONS, (location) => {
		if (isWatching) deliver([location], onFix, { mayBeCached })
		mayBeCached = false
	}).catch(onProblem)
	Location.hasServicesEnabledAsync().then(
		(enabled) => enabled || onProblem(),
		onProblem,
	)
	return () => {
		isWatching = false
		started.then((subscription) => subscription?.remove())
	}
}

/** Keeps fixes coming to `onFix` with the screen locked, or stops them when it is null. Start it while the app is in front. */
export function locateWhileLocked(onFix) {
	let mayBeCached = true
	onLockedFix =
		onFix &&
		((locations) => {
			deliver(locations, onFix, { mayBeCached })
			mayBeCached = false
		})
	const change = lockedChange.then(async () => {
		if (onLockedFix) {
			await Location.startLocationUpdatesAsync(LOCKED_TASK, LOCKED_OPTIONS)
		} else if (await TaskManager.isTaskRegisteredAsync(LOCKED_TASK)) {
			await Location.stopLocationUpdatesAsync(LOCKED_TASK)
		}
	})
	lockedChange = change.catch(() => {})
	return change
}

TaskManager.defineTask(LOCKED_TASK, async ({ data }) => {
	// The system remembers the task after the app has been closed.
	if (!onLockedFix) await locateWhileLocked(null)
	else if (data?.locations?.length) onLockedFix(data.locations)
})

const FIX_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 }
/** A browser says nothing while its position holds, which would turn a base station grey. */
const ASK_AGAIN_MS = 10_000

export const canLocateWhileLocked = false

const permissionListeners = new Set()
/** Safari's Permissions API goes on saying "prompt" after the user has answered. */
let answer = 'undetermined'
let status

function noteAnswer(state) {
	answer = state
	for (const listener of permissionListeners) listener(state)
	return state
}

const stateOf = ({ state }) => (state === 'prompt' ? 'undetermined' : state)

export async function getLocationPermission() {
	status = await navigator.permissions.query({ name: 'geolocation' })
	status.onchange = () => noteAnswer(stateOf(status))
	return status.state === 'prompt' ? answer : status.state
}

/** A browser asks only when a position is wanted. Any outcome but a refusal means that it may be. */
export function requestLocationPermission() {
	return new Promise((resolve) => {
		navigator.geolocation.getCurrentPosition(
			() => resolve('granted'),
			(error) =>
				resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
			{ maximumAge: Infinity, timeout: 1000 },
		)
	}).then(noteAnswer)
}

export function onLocationPermissionChange(listener) {
	permissionListeners.add(listener)
	return () => permissionListeners.delete(listener)
}

export function watchLocation({ onFix, onProblem }) {
	let watchId
	let timer

	function stop() {
		clearTimeout(timer)
		navigator.geolocation.clearWatch(watchId)
	}

	function start() {
		watchId = navigator.geolocation.watchPosition(
			({ coords }) => {
				clearTimeout(timer)
				timer = setTimeout(() => {
					stop()
					start()
				}, ASK_AGAIN_MS)
				const { latitude: lat, longitude: lon, heading, accuracy } = coords
				onFix({ lat, lon, heading, accuracy })
			},
			(error) =>
				error.code === error.PERMISSION_DENIED
					? noteAnswer('denied')
					: onProblem(),
			FIX_OPTIONS,
		)
	}

	start()
	return stop
}

export async function locateWhileLocked() {}

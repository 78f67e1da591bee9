import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import { scheduleNotificationAsync } from 'expo-notifications'
import { definedTasks } from 'expo-task-manager'
import { renderScreen } from '../../../testing/render-screen'
import { LocationPrompt } from './controls/LocationPrompt'
import { MapServices } from './MapServices'

jest.mock('@/platform/app-state', () => ({
	isAppVisible: () => true,
	useAppVisible: () => true,
}))

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const location = (latitude, timestamp) => ({
	coords: { latitude, longitude: 14, accuracy: 6, heading: 0, speed: 0 },
	timestamp,
})

beforeEach(() => {
	jest.clearAllMocks()
	Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED)
})

test('a cached first fix keeps its age, and later ones are fresh whatever the phone’s clock says', async () => {
	const { client } = await renderScreen(<MapServices />)
	await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled())
	const [options, onLocation] = Location.watchPositionAsync.mock.lastCall
	expect(options).toMatchObject({
		distanceInterval: 0,
		mayShowUserSettingsDialog: false,
	})
	const { book, ownTrack } = client.positions
	const tenMinutesAgo = Date.now() - 600_000

	await act(() => onLocation(location(46, tenMinutesAgo)))
	expect(ownTrack.status(book.now())).toBe('stale')
	await act(() => onLocation(location(46, tenMinutesAgo + 1000)))
	expect(ownTrack.status(book.now())).toBe('live')
	expect(ownTrack.fix.heading).toBeNull()
})

test('a phone reports from a pocket only after its user agrees', async () => {
	const { client } = await renderScreen(<MapServices />, {
		prepare: ({ team }) => team.store.setState({ joined: true }),
	})
	await screen.findByText('Keep sharing while locked?')
	expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled()
	await userEvent.press(screen.getByTestId('confirm-accept'))
	await waitFor(() =>
		expect(Location.startLocationUpdatesAsync).toHaveBeenCalled(),
	)
	const [task, options] = Location.startLocationUpdatesAsync.mock.lastCall
	expect(options).toMatchObject({
		pausesUpdatesAutomatically: false,
		foregroundService: expect.any(Object),
	})

	await act(() =>
		definedTasks.get(task)({ data: { locations: [location(47, Date.now())] } }),
	)
	expect(client.positions.store.getState().own.lat).toBe(47)
	await act(() =>
		client.positions.preferences.update({ sharesWhileLocked: false }),
	)
	await waitFor(() =>
		expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(task),
	)
})

test('with location denied, nothing is watched and a prompt leads to the settings', async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({
		status: 'denied',
		granted: false,
		canAskAgain: false,
	})
	await renderScreen(
		<>
			<MapServices />
			<LocationPrompt />
		</>,
	)
	expect(await screen.findByTestId('location-prompt-action')).toHaveTextContent(
		'Settings',
	)
	expect(Location.watchPositionAsync).not.toHaveBeenCalled()
})

test('leaving a zone raises a local notification', async () => {
	const { client } = await renderScreen(<MapServices />)
	client.events.emit('zone_exit', { id: 'a', name: 'Sector A' })
	await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled())
	expect(scheduleNotificationAsync.mock.lastCall[0].content.title).toBe(
		'You left Sector A',
	)
})

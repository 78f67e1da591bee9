import AsyncStorage from '@react-native-async-storage/async-storage'
import {
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { dismissAllNotificationsAsync } from 'expo-notifications'
import { keychain } from 'expo-secure-store'
import { files } from '@/platform/files'
import { renderScreen } from '../../../testing/render-screen'
import { SettingsScreen } from './SettingsScreen'

// fireEvent would wait for a handler that is itself waiting for an answer.
const press = async (id) => userEvent.press(await screen.findByTestId(id))

test('callsign, color, units and trail length are saved', async () => {
	const { client } = await renderScreen(<SettingsScreen />)
	await press('settings-units-imperial')
	await press('settings-trailMinutes-60')
	await press('settings-profile')
	await fireEvent.changeText(screen.getByTestId('callsign'), 'Žiga')
	await fireEvent.press(screen.getByRole('radio', { name: 'Teal' }))
	await press('profile-save')

	await screen.findByText('Žiga')
	expect(client.profile.store.getState()).toMatchObject({
		callsign: 'Žiga',
		color: '#067F8C',
		units: 'imperial',
		trailMinutes: 60,
	})
})

test('a save that fails says why, and keeps what was typed', async () => {
	await renderScreen(<SettingsScreen />)
	await press('settings-profile')
	await fireEvent.changeText(screen.getByTestId('callsign'), 'Bravo')
	AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'))
	await press('profile-save')

	await screen.findByText(/could not save/)
	expect(screen.getByTestId('callsign')).toHaveDisplayValue('Bravo')
})

test('Clear all data asks first, then leaves no key, file, cache or notification', async () => {
	const { client } = await renderScreen(<SettingsScreen />, {
		prepare: ({ team }) => team.enterPassphrase('north ridge at dawn'),
	})
	await files.write('photo', Uint8Array.of(1))
	const pickerCache = new Directory(Paths.cache, 'ImagePicker')
	pickerCache.create()
	new File(pickerCache, 'copy.jpg').write('picture')
	const secrets = () => [...keychain.values()].map(({ value }) => value)
	const oldSecrets = secrets()

	await press('settings-clear')
	await press('confirm-cancel')
	expect(secrets()).toEqual(oldSecrets)

	await press('settings-clear')
	await press('confirm-accept')
	await waitFor(() => expect(dismissAllNotificationsAsync).toHaveBeenCalled())
	expect(secrets().filter((value) => oldSecrets.includes(value))).toEqual([])
	expect(await files.read('photo')).toBeUndefined()
	expect(Paths.cache.list()).toEqual([])
	expect(client.profile.store.getState()).toMatchObject({
		callsign: '',
		setupDone: false,
	})
	expect(screen.queryByTestId('toast')).toBeNull()
})

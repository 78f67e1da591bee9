import { GPS_TEXT, holds, makeJpeg, withExif } from '@core/photos/test-helpers'
import { TEAM_COLORS } from '@core/profile/fields'
import {
	act,
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import * as Clipboard from 'expo-clipboard'
import { File, Paths } from 'expo-file-system'
import * as Picker from 'expo-image-picker'
import * as Notifications from 'expo-notifications'
import { AppState, Platform } from 'react-native'
import { Image as Compressor } from 'react-native-compressor'
import { uint8ArrayToBase64 } from 'uint8array-extras'
import { palettes } from '@/theme/tokens'
import { renderScreen } from '../../../testing/render-screen'
import { ChatNotifications } from './ChatNotifications'
import { ChatScreen } from './ChatScreen'
import { contrast, senderColors } from './sender-colors'
import { threadRows } from './thread-rows'

jest.mock('expo-clipboard', () => ({
	setStringAsync: jest.fn(async () => true),
}))
// There is no layout here, and the list draws no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const sized = (height) => () => ({ x: 0, y: 0, width: 400, height })
	return {
		...jest.requireActual(
			'@shopify/flash-list/dist/recyclerview/utils/measureLayout',
		),
		measureParentSize: sized(900),
		measureFirstChildLayout: sized(900),
		measureItemLayout: sized(100),
	}
})

const press = async (testID) =>
	userEvent.press(await screen.findByTestId(testID))
const type = (text) =>
	fireEvent.changeText(screen.getByTestId('composer-input'), text)

const openChat = (prepare) =>
	renderScreen(<ChatScreen />, {
		async prepare(client) {
			client.link.store.setState({ state: 'lost' })
			await prepare?.(client)
		},
	})

/** A picture in the cache, as the camera and the picker leave one. */
function cachedPicture() {
	const jpeg = makeJpeg()
	const file = new File(Paths.cache, 'picture.jpg')
	file.write(withExif(jpeg, 6))
	// As Android returns it, in lines; and as iOS does given a path, with the old EXIF.
	const compressed = uint8ArrayToBase64(withExif(jpeg, 6))
	Compressor.compress.mockReset()
	Compressor.compress.mockResolvedValue(compressed.replace(/.{76}/g, '$&\n'))
	return { file, jpeg }
}

test('in Standalone it says to connect, and offers no composer', async () => {
	await renderScreen(<ChatScreen />)
	expect(screen.getByText('Connect to a node to use this')).toBeOnTheScreen()
	expect(screen.queryByTestId('composer-input')).toBeNull()
})

test('a message written while disconnected shows a clock, and can be copied and deleted', async () => {
	const { client } = await openChat()
	await type('  test ')
	await press('composer-send')
	expect(await screen.findByLabelText('Queued')).toBeOnTheScreen()
	expect(screen.getByTestId('composer-input')).toHaveDisplayValue('')

	await fireEvent(screen.getByTestId('message'), 'longPress')
	await press('message-copy')
	expect(Clipboard.setStringAsync).toHaveBeenCalledWith('test')
	await press('message')
	await press('message-delete')
	await press('confirm-accept')
	await screen.findByTestId('chat-empty')
	expect(client.outbox.size).toBe(0)
})

test('the LoRa mark is offered only when a node can send, and holds for one message', async () => {
	const { client } = await openChat()
	expect(screen.queryByTestId('lora-mark')).toBeNull()
	const node = { online: true, loraState: 'ready', privacyMode: 'open' }
	await act(() => client.nodes.store.setState({ nodes: [node] }))
	await press('lora-mark')
	expect(screen.getByTestId('lora-note')).toHaveTextContent(
		/anyone can read it/,
	)
	for (const text of ['marked', 'plain']) {
		await type(text)
		await press('composer-send')
	}

	const history = await act(() => client.chat.history())
	expect(history.map(({ via }) => via)).toEqual(['lora', null])
})

test('a gallery picture is compressed, stripped and sent, and its cached copy is removed', async () => {
	const { file, jpeg } = cachedPicture()
	const source = Platform.OS === 'ios' ? await file.base64() : file.uri
	Picker.launchImageLibraryAsync.mockResolvedValueOnce({
		canceled: false,
		assets: [{ uri: file.uri, type: 'image', width: 64, height: 48 }],
	})
	const { client } = await openChat()
	await press('composer-gallery')
	await press('photo-send')
	await screen.findByTestId('photo-whole')

	expect(Compressor.compress.mock.calls[0]).toEqual([
		source,
		expect.objectContaining({
			maxWidth: 1280,
			maxHeight: 1280,
			quality: Math.fround(0.6),
		}),
	])
	const [{ id, photo }] = client.chat.store.getState().messages
	expect([...(await client.chat.readPhoto(id))]).toEqual([...jpeg])
	expect(holds(photo.preview, GPS_TEXT)).toBe(false)
	expect(file.exists).toBe(false)

	await press('message')
	expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen()
})

test('the camera takes a picture for review', async () => {
	const { file } = cachedPicture()
	jest
		.spyOn(CameraView.prototype, 'takePictureAsync')
		.mockResolvedValue({ uri: file.uri })
	await openChat()
	await press('composer-camera')
	await press('camera-shutter')

	expect(await screen.findByTestId('photo-review')).toBeOnTheScreen()
	expect(file.exists).toBe(false)
})

test('a denied gallery disables its own button only', async () => {
	Picker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({
		status: 'denied',
		granted: false,
		canAskAgain: false,
	})
	await openChat()
	await waitFor(() =>
		expect(screen.getByTestId('composer-gallery')).toBeDisabled(),
	)
	expect(screen.getByTestId('composer-camera')).toBeEnabled()
})

test('permission is asked on connecting, and only messages in the background notify', async () => {
	Notifications.getPermissionsAsync.mockResolvedValueOnce({
		granted: false,
		canAskAgain: true,
	})
	const { client } = await renderScreen(<ChatNotifications />)
	expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
	await act(() => client.link.store.setState({ state: 'connected' }))
	await waitFor(() =>
		expect(Notifications.requestPermissionsAsync).toHaveBeenCalled(),
	)

	const arrive = (text) =>
		client.events.emit('message', { from: 'Bravo', text })
	arrive('seen at once')
	AppState.currentState = 'background'
	arrive('first of a burst')
	arrive('Where are you?')
	await waitFor(() =>
		expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled(),
	)
	expect(
		Notifications.scheduleNotificationAsync.mock.calls.map(
			([{ content }]) => content,
		),
	).toMatchObject([{ title: 'Bravo', body: 'Where are you?' }])
})

test('bubbles group by sender, and part at a pause, at midnight and at the unread divider', () => {
	const at = (id, senderId, minute) => ({
		id,
		senderId,
		createdAt: new Date(2027, 0, 1, 23, minute).getTime(),
	})
	const messages = [
		at('a', 1, 40),
		at('b', 1, 41),
		at('c', 1, 58),
		at('d', 2, 59),
		at('e', 2, 60),
		at('f', 2, 61),
	]
	const rows = threadRows({ messages, divider: { id: 'f', count: 1 } })
	const idsOf = (key) =>
		rows
			.filter((row) => row[key])
			.map(({ message }) => message.id)
			.join('')

	expect(['first', 'last', 'opensDay', 'unreadBelow'].map(idsOf)).toEqual([
		'acdef',
		'bcdef',
		'ae',
		'f',
	])
})

test('names and times are readable on a bubble of any color, in both themes', () => {
	const colors = [
		...TEAM_COLORS.map(({ hex }) => hex),
		'#FFFF00',
		'#000000',
		'#FFFFFF',
	]
	for (const [theme, palette] of Object.entries(palettes)) {
		for (const color of colors) {
			const { ground, name } = senderColors(color, {
				colors: palette,
				dark: theme === 'dark',
			})
			expect(contrast(name, ground)).toBeGreaterThanOrEqual(4.5)
			expect(contrast(palette.muted, ground)).toBeGreaterThanOrEqual(4.5)
		}
	}
})

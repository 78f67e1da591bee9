import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderScreen } from '../../../testing/render-screen'
import { FloatingTalkButton } from './FloatingTalkButton'
import { TalkScreen } from './TalkScreen'

const connected = ({ link }) => link.store.setState({ state: 'connected' })
const setTalk = (client, talk) => act(() => client.voice.store.setState(talk))

test('without a node, the tab says to connect and the map’s button says why not', async () => {
	await renderScreen(
		<>
			<TalkScreen />
			<FloatingTalkButton />
		</>,
	)
	expect(screen.getByText('Connect to a node to use this')).toBeTruthy()
	await fireEvent(screen.getByTestId('ptt-floating'), 'pressIn')
	expect(screen.getByText('No node connected')).toBeTruthy()
})

test('it names the talker, counts down, and warns of a weak link', async () => {
	const { client } = await renderScreen(<TalkScreen />, { prepare: connected })
	expect(screen.getByText('Channel clear')).toBeTruthy()
	await setTalk(client, { state: 'receiving', talker: 'Bravo' })
	expect(screen.getByText('Bravo is talking')).toBeTruthy()
	await setTalk(client, {
		state: 'transmitting',
		talker: null,
		secondsLeft: 7,
		linkQuality: 'weak',
	})
	expect(screen.getByText('7 s left')).toBeTruthy()
	expect(screen.getByText('Link too weak')).toBeTruthy()
})

test('mute says that the team will not be heard', async () => {
	const { client } = await renderScreen(<TalkScreen />, { prepare: connected })
	await fireEvent.press(screen.getByTestId('talk-mute'))
	expect(client.voice.store.getState().muted).toBe(true)
	expect(screen.getByText('You will not hear your team.')).toBeTruthy()
})

test('a button that goes away under a finger lets go', async () => {
	const { client, unmount } = await renderScreen(<FloatingTalkButton />)
	await fireEvent(screen.getByTestId('ptt-floating'), 'pressIn')
	expect(client.voice.store.getState().state).toBe('blocked')
	await unmount()
	expect(client.voice.store.getState().state).toBe('idle')
})

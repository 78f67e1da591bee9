import {
	act,
	fireEvent,
	screen,
	userEvent,
} from '@testing-library/react-native'
import { renderScreen } from '../../../testing/render-screen'
import { QuickRepliesScreen } from './QuickRepliesScreen'
import { QuickReplyButton } from './QuickReplyButton'
import { dropIndex } from './SortableReplies'

test('a reply that is too long is refused beside its field, and leaving asks first', async () => {
	await renderScreen(<QuickRepliesScreen />)
	await fireEvent.press(screen.getByTestId('reply-add'))
	await fireEvent.changeText(screen.getByTestId('reply-text'), 'a'.repeat(61))
	expect(screen.getByText(/at most 60 characters/)).toBeOnTheScreen()

	await userEvent.press(screen.getByTestId('sheet-close'))
	expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

test('a full list says so, and takes no more', async () => {
	await renderScreen(<QuickRepliesScreen />, {
		prepare: ({ quickReplies }) =>
			Promise.all([...'abcd'].map(quickReplies.add)),
	})
	expect(screen.getByText(/The list is full/)).toBeOnTheScreen()
	expect(screen.getByTestId('reply-add')).toBeDisabled()
})

test('the map’s button sends nothing in Standalone, and queues while disconnected', async () => {
	const { client } = await renderScreen(<QuickReplyButton />)
	await fireEvent.press(screen.getByTestId('quick-reply-button'))
	await fireEvent.press(screen.getByText('Status?'))
	await act(() => client.link.store.setState({ state: 'lost' }))
	await fireEvent.press(screen.getByText('Copy that'))

	expect(
		await screen.findByText('Queued until a node answers'),
	).toBeOnTheScreen()
	expect(await client.chat.history()).toMatchObject([{ text: 'Copy that' }])
})

test('a dragged row passes each row whose middle it crosses, and stops at the ends', () => {
	const heights = [60, 100, 60, 60]
	expect([0, 49, 51, 131, 999].map((by) => dropIndex(heights, 0, by))).toEqual([
		0, 0, 1, 2, 3,
	])
	expect([-29, -31, -999].map((by) => dropIndex(heights, 3, by))).toEqual([
		3, 2, 0,
	])
})

/** With a real keyboard Enter sends, and Shift+Enter starts a new line. */
export const composerInputProps = (onSend) => ({
	rows: 1,
	onKeyPress(event) {
		const { key, shiftKey, isComposing } = event.nativeEvent
		const isTouch = matchMedia('(pointer: coarse)').matches
		if (key !== 'Enter' || shiftKey || isComposing || isTouch) return
		event.preventDefault()
		onSend()
	},
})

export const growingInputStyle = { fieldSizing: 'content' }

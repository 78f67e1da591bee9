import { useEffect } from 'react'

const TAKES_TEXT = 'input, textarea, select, [contenteditable]'
const IGNORES_SPACE = 'body, a, canvas, [data-testid^="ptt-"]'

/** Someone who tabbed to a control expects the space bar to work that control. */
let hasTabbed = false
window.addEventListener(
	'keydown',
	({ key }) => (hasTabbed ||= key === 'Tab'),
	true,
)
window.addEventListener('pointerdown', () => (hasTabbed = false), true)

function isMeantForTalk({ code, target, ctrlKey, metaKey, altKey }) {
	if (code !== 'Space' || ctrlKey || metaKey || altKey) return false
	if (target.closest(`${TAKES_TEXT}, [aria-modal="true"]`)) return false
	return !hasTabbed || target.matches(IGNORES_SPACE)
}

export function useSpaceBar(voice, isEnabled) {
	useEffect(() => {
		if (!isEnabled) return
		const listening = new AbortController()
		const options = { capture: true, signal: listening.signal }
		let isDown = false

		function swallow(event) {
			event.preventDefault()
			event.stopPropagation()
		}
		function release() {
			if (isDown) voice.release()
			isDown = false
		}
		function onKeyDown(event) {
			if (!isMeantForTalk(event)) return
			swallow(event)
			if (event.repeat) return
			// Or the key would draw a focus ring round whatever was last clicked.
			if (!hasTabbed && event.target.matches('a, [role=tab]'))
				event.target.blur()
			isDown = true
			voice.press()
		}
		function onKeyUp(event) {
			if (!isDown || event.code !== 'Space') return
			swallow(event)
			release()
		}

		window.addEventListener('keydown', onKeyDown, options)
		window.addEventListener('keyup', onKeyUp, options)
		// The key's release would go to another window.
		window.addEventListener('blur', release, { signal: listening.signal })
		return () => {
			listening.abort()
			release()
		}
	}, [voice, isEnabled])
}

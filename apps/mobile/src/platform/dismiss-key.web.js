export function onDismissKey(listener) {
	const onKey = ({ key }) => {
		// An open dialog takes the key for itself.
		if (key === 'Escape' && !document.querySelector('[aria-modal]')) listener()
	}
	document.addEventListener('keydown', onKey)
	return () => document.removeEventListener('keydown', onKey)
}

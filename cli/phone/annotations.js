export function attach() {
	return { commands: {} }
}

export function attach() {
	return { commands: {} }
}

export function createPorts() {
	return {}
}

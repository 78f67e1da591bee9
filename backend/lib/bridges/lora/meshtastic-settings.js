import { decode, encode } from './meshtastic-messages.js'

const ROLE_DISABLED = 0
const ROLE_PRIMARY = 1
/** The one-byte key 1 stands for the key that every radio ships with. */
const PUBLIC_CHANNEL = { name: '', key: Uint8Array.of(1) }
const RELAY_OWN_CHANNELS = 2
/** Own channels, known nodes on own channels, or nothing. */
const PRIVATE_RELAY_MODES = [RELAY_OWN_CHANNELS, 3, 4]

/** In protobuf the last value of a field wins, so appending one changes it alone. */
const amended = (type, section, fields) =>
	Buffer.concat([section, encode(type, fields)])

/**
 * The admin messages that bring a radio's settings in line with a plan; none when they are.
 * Other channels are disabled, since the radio would answer on them by itself.
 */
export function settingsChanges({ device, lora, channels }, plan) {
	const { name, key } = plan.privateChannel ?? PUBLIC_CHANNEL
	const changes = []

	const primary = channels.find(({ index }) => index === 0)
	const primaryIsRight =
		primary?.role === ROLE_PRIMARY &&
		primary.settings?.name === name &&
		!primary.settings.uplinkEnabled &&
		Buffer.from(primary.settings.key).equals(key)
	if (!primaryIsRight) {
		changes.push({
			setChannel: { index: 0, role: ROLE_PRIMARY, settings: { name, key } },
		})
	}
	for (const { index, role } of channels) {
		if (index === 0 || role === ROLE_DISABLED) continue
		changes.push({ setChannel: { index, role: ROLE_DISABLED, settings: {} } })
	}

	const { rebroadcastMode } = decode('DeviceConfig', device)
	if (plan.privateChannel && !PRIVATE_RELAY_MODES.includes(rebroadcastMode)) {
		const fields = { rebroadcastMode: RELAY_OWN_CHANNELS }
		changes.push({
			setConfig: { device: amended('DeviceConfig', device, fields) },
		})
	}

	if (Boolean(decode('LoraConfig', lora).txEnabled) !== plan.transmit) {
		const fields = { txEnabled: plan.transmit }
		const change = { setConfig: { lora: amended('LoraConfig', lora, fields) } }
		// The transmitter goes off before anything else changes, and on after.
		if (plan.transmit) changes.push(change)
		else changes.unshift(change)
	}
	return changes
}

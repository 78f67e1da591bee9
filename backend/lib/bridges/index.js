import EventEmitter from 'eventemitter3'
import { needsKey } from '../../../src/nodes/settings.js'
import { BridgeKey } from './bridge-key.js'
import { LoraBridge } from './lora/lora-bridge.js'
import { NodeSettings } from './node-settings.js'
import { TakBridge } from './tak/tak-bridge.js'
import { createTeamTime } from './team-time.js'

/**
 * Follows the team's node settings, and runs the TAK and LoRa bridges by them.
 * They reach only `options.tak` and `options.lora`. `events` emits 'change'.
 */
export async function createBridges(context) {
	const { envelopes, log, team } = context
	const events = new EventEmitter()
	const onChange = () => events.emit('change')
	const settings = new NodeSettings(context)
	const key = new BridgeKey(context)
	const now = createTeamTime(context)
	const tak = new TakBridge({ context, now, onChange })
	const lora = new LoraBridge({ context, now, onChange })

	function follow(rows) {
		const grants = settings.take(rows)
		try {
			key.update({ grants, needed: needsKey(settings.own) })
			if (rows.length > 0) settings.save()
		} catch (error) {
			// A full disk must not keep a bridge from being switched off.
			log.error(`Could not save the bridge settings: ${error.message}`)
		}
		tak.apply(settings.own, key.keys)
		lora.apply(settings.own, key.keys)
		onChange()
	}

	envelopes.on('added', (rows) => {
		const changes = rows.filter(({ kind }) => kind === 'node_settings')
		if (changes.length > 0) follow(changes)
	})
	team.on('erase', () => settings.erase())
	team.on('change', () => {
		settings.forgetOthers()
		// Settings signed with the new key may have arrived ahead of it.
		follow(envelopes.ofKind('node_settings'))
	})
	follow(envelopes.ofKind('node_settings'))

	return {
		events,
		settings,
		status: () => ({
			...settings.own,
			settingsRevision: settings.ownRevision,
			grantKey: key.grantKey,
			...lora.status(),
			...tak.status(),
		}),
		close() {
			events.removeAllListeners()
			tak.close()
			lora.close()
		},
	}
}

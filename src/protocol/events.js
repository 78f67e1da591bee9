import * as v from 'valibot'
import { KEY_BYTES, SIGNATURE_BYTES } from '../keys/signing.js'
import {
	MAX_EARLIER_KEYS_BYTES,
	MAX_RECORD_BYTES,
} from '../keys/team-record.js'
import * as maps from '../maps/events.js'
import * as nodes from '../nodes/events.js'
import * as photos from '../photos/events.js'
import * as positions from '../positions/events.js'
import { callsignField, colorField } from '../profile/fields.js'
import * as roaming from '../roaming/events.js'
import * as voice from '../voice/events.js'
import { ENVELOPE_KINDS } from './envelope.js'
import { MAX_ENVELOPE_BYTES, MAX_OFFER_KEYS } from './limits.js'
import {
	bytesOf,
	bytesUpTo,
	count,
	deviceIdField,
	hexOf,
	itemIdField,
	keyIdField,
	nodeIdField,
	textUpTo,
} from './wire-fields.js'

const FEATURES = [positions, photos, voice, maps, nodes, roaming]

const publicKey = bytesOf(KEY_BYTES)
const signature = bytesOf(SIGNATURE_BYTES)
const record = bytesUpTo(MAX_RECORD_BYTES)
const envelopes = v.array(bytesUpTo(MAX_ENVELOPE_BYTES))
const cursor = v.optional(v.object({ run: hexOf(8), seq: count }))
const profile = { callsign: callsignField, color: colorField }

const forEachKind = (fields) =>
	Object.fromEntries(
		Object.keys(ENVELOPE_KINDS).map((kind) => [kind, { fields }]),
	)

const toNode = {
	knock: { fields: { version: count, key: publicKey } },
	hello: {
		fields: {
			version: count,
			deviceId: deviceIdField,
			...profile,
			keyId: keyIdField,
			proof: signature,
		},
	},
	create_team: {
		fields: { keyId: keyIdField, publicKey, createdAt: v.number() },
		reply: {},
	},
	team_record: { fields: { record }, reply: {} },
	change_passphrase: {
		fields: {
			keyId: keyIdField,
			publicKey,
			earlierKeys: bytesUpTo(MAX_EARLIER_KEYS_BYTES),
			signature,
		},
		reply: {},
	},
	key_notice: { fields: {} },
	beat: { fields: {} },
	profile: { fields: profile },
	sync: { fields: { cursor } },
	stored: { fields: { cursor } },
	offer: {
		fields: { keys: v.pipe(v.array(hexOf(20)), v.maxLength(MAX_OFFER_KEYS)) },
		reply: { missing: v.array(hexOf(20)) },
	},
	...forEachKind({ envelopes }),
}

const toPhone = {
	challenge: { fields: { key: publicKey } },
	greeting: {
		fields: {
			nodeId: nodeIdField,
			name: textUpTo(256),
			meshKey: publicKey,
			salt: bytesOf(KEY_BYTES),
			record: v.optional(record),
			canCreateTeam: v.boolean(),
			proof: signature,
		},
	},
	welcome: { fields: { token: hexOf(16) } },
	refused: { fields: {} },
	key_notice: { fields: { keyId: keyIdField } },
	beat: { fields: {} },
	ack: { fields: { ids: v.array(itemIdField) } },
	nack: { fields: { ids: v.array(itemIdField), reason: textUpTo(500) } },
	history: { fields: { envelopes, cursor, done: v.boolean() } },
	...forEachKind({ envelopes, cursor }),
}

function compile(tables) {
	const compiled = new Map()
	for (const [name, event] of tables.flatMap(Object.entries)) {
		if (compiled.has(name)) throw new Error(`Event ${name} is declared twice`)
		compiled.set(name, {
			...event,
			fields: v.object(event.fields),
			reply: event.reply && v.object(event.reply),
		})
	}
	return compiled
}

/** Every event on the phone's socket. Both ends validate against these. */
export const TO_NODE = compile([toNode, ...FEATURES.map((f) => f.toNode)])
export const TO_PHONE = compile([toPhone, ...FEATURES.map((f) => f.toPhone)])

import * as v from 'valibot'
import { callsignField } from '../profile/fields.js'
import { bytesOf, count, deviceIdField } from '../protocol/wire-fields.js'
import { BLOCK_MS, MAX_BLOCKS } from './limits.js'
import { FRAME_MS, samplesIn } from './pcm.js'

export const wholeNumber = (min, max) =>
	v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max))

const pcm = (ms) => bytesOf(2 * samplesIn(ms))

/** Counts a phone's presses, so that a late answer is not taken for the next one's. */
const press = count

export const talkerField = v.object({
	deviceId: deviceIdField,
	callsign: callsignField,
})
/** Null until the packet that names the talker has got through. */
const talker = v.nullable(talkerField)

// One lane for all of them keeps them in order.
const lane = 'voice'

export const toNode = {
	ptt_request: { lane, fields: { press } },
	ptt_audio: { lane, fields: { pcm: pcm(FRAME_MS) } },
	ptt_release: { lane, fields: {} },
}

export const toPhone = {
	floor_granted: { lane, fields: { press } },
	/** Sent twice a second to the talker, who would otherwise speak on into dead Wi-Fi. */
	floor_kept: { lane, fields: { press } },
	/** Answers a request, or takes back a floor that was granted. */
	floor_denied: {
		lane,
		fields: {
			press,
			reason: v.picklist(['busy', 'weak', 'time', 'silent']),
			talker,
		},
	},
	/** Names the talker of the audio that follows. */
	talk_started: { lane, fields: { talker } },
	talk_audio: {
		lane,
		droppable: true,
		fields: {
			index: wholeNumber(1, MAX_BLOCKS),
			waitMs: wholeNumber(-10_000, 10_000),
			pcm: pcm(BLOCK_MS),
		},
	},
	talk_ended: { lane, fields: {} },
	voice_link: {
		lane,
		fields: { quality: v.picklist(['good', 'weak', 'unusable']) },
	},
}

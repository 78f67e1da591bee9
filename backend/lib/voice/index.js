import { createCodec } from './codec.js'
import { Floor } from './floor.js'
import { LinkQuality } from './link-quality.js'
import { decodePacket } from './packets.js'

const SAMPLE_LINKS_MS = 500

/** Push-to-talk on the node: the floor, and speech between its phones and the mesh. */
export async function createVoice({ mesh, phones, clock, crypto }) {
	const codec = await createCodec()
	const { randomBytes } = crypto
	const floor = new Floor({ mesh, phones, clock, codec, randomBytes })
	const links = new LinkQuality()
	let told = 'good'

	/** While a teammate on this node can hear, a dead radio link only warns. */
	function quality() {
		const devices = new Set(phones.list().map(({ deviceId }) => deviceId))
		return links.state === 'unusable' && devices.size > 1 ? 'weak' : links.state
	}

	clock.every(SAMPLE_LINKS_MS, () => {
		links.sample(mesh.neighbours())
		if (quality() === told) return
		told = quality()
		phones.broadcast('voice_link', { quality: told })
	})

	phones.handle('ptt_request', (phone, { press }) => {
		const deny = (reason, talker = null) =>
			void phone.send('floor_denied', { press, reason, talker })
		if (floor.holder) return deny('busy', floor.holder.talker)
		if (quality() === 'unusable') return deny('weak')
		floor.grant(phone, press)
	})
	phones.handle('ptt_audio', (phone, { pcm }) =>
		floor.heldBy(phone)?.speak(pcm),
	)
	phones.handle('ptt_release', (phone) => floor.heldBy(phone)?.release())
	phones.on('left', (phone) => floor.heldBy(phone)?.release())
	phones.on('admitted', (phone) => {
		if (told !== 'good') phone.send('voice_link', { quality: told })
		floor.welcome(phone)
	})

	mesh.onMessage('voice', (bytes, { from }) => {
		const packet = decodePacket(bytes)
		const link = mesh.neighbour(from)
		if (packet && link) floor.receive(packet, link)
	})

	return {
		close() {
			floor.close()
			codec.close()
		},
	}
}

import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

const KEY_ID_BYTES = 4
/** Anyone on the Wi-Fi can cause a notice, so a node passes on few of them. */
const MAX_NOTICES_A_MINUTE = 6

/** Trades key ids, and nothing else, between members and phones with another passphrase. */
export function serveKeyNotices({ phones, envelopes, team, mesh, clock }) {
	let allowance = MAX_NOTICES_A_MINUTE
	clock.every(60_000, () => (allowance = MAX_NOTICES_A_MINUTE))
	const announced = new WeakSet()
	const told = new WeakSet()

	phones.handle('key_notice', (phone) => {
		if (phone.state !== 'refused' || announced.has(phone) || !allowance) return
		allowance--
		announced.add(phone)
		phones.broadcast('key_notice', { keyId: phone.keyId })
		mesh.broadcast('key_notice', hexToBytes(phone.keyId))
	})

	mesh.onMessage('key_notice', (bytes) => {
		if (bytes.length !== KEY_ID_BYTES) return
		phones.broadcast('key_notice', { keyId: bytesToHex(bytes) })
	})

	envelopes.on('added', (rows) => {
		const keyId = team.record?.keyId
		if (!keyId || !rows.some(({ kind }) => kind === 'msg')) return
		for (const phone of phones.listRefused()) {
			if (!told.has(phone)) phone.send('key_notice', { keyId })
			told.add(phone)
		}
	})
}

import { x25519 } from '@noble/curves/ed25519.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { KEY_BYTES } from '../../../src/keys/signing.js'

/** Exactly 32 bytes, so Noise takes it as the first hash as it is. */
const PROTOCOL_NAME = utf8ToBytes('Noise_NNpsk0_25519_AESGCM_SHA256')

export function counterNonce(counter) {
	const nonce = Buffer.alloc(12)
	nonce.writeUIntBE(counter, 6, 6)
	return nonce
}

// Each step returns a new state, so a forged message cannot spoil a handshake in progress.

function derive(chain, input, count) {
	const keys = hkdf(sha256, input, chain, undefined, count * KEY_BYTES)
	return Array.from({ length: count }, (_, index) =>
		keys.subarray(index * KEY_BYTES, (index + 1) * KEY_BYTES),
	)
}

const mixHash = (state, bytes) => ({
	...state,
	hash: sha256(concatBytes(state.hash, bytes)),
})

function mixKey(state, input) {
	const [chain, key] = derive(state.chain, input, 2)
	return { ...state, chain, key }
}

const mixEphemeral = (state, publicKey) =>
	mixKey(mixHash(state, publicKey), publicKey)

/** The Noise NNpsk0 handshake: `-> psk, e` then `<- e, ee`. Reading a bad message throws. */
export function createNoise({ crypto, psk, prologue }) {
	const [chain, pskHash] = derive(PROTOCOL_NAME, psk, 3)
	const start = [prologue, pskHash].reduce(mixHash, {
		chain,
		hash: PROTOCOL_NAME,
	})
	const seal = ({ key, hash }, payload) =>
		crypto.seal(key, counterNonce(0), payload, hash)
	const open = ({ key, hash }, sealed) =>
		crypto.open(key, counterNonce(0), sealed, hash)
	const afterReply = (state, replyKey, secret, remoteKey) =>
		mixKey(
			mixEphemeral(state, replyKey),
			x25519.getSharedSecret(secret, remoteKey),
		)

	function initiate(payload) {
		const secret = crypto.randomBytes(KEY_BYTES)
		const publicKey = x25519.getPublicKey(secret)
		const state = mixEphemeral(start, publicKey)
		const sealed = seal(state, payload)
		return {
			message: concatBytes(publicKey, sealed),
			readReply(reply) {
				const remoteKey = reply.subarray(0, KEY_BYTES)
				const sent = mixHash(state, sealed)
				const final = afterReply(sent, remoteKey, secret, remoteKey)
				const [sendKey, receiveKey] = derive(final.chain, new Uint8Array(), 2)
				const payload = open(final, reply.subarray(KEY_BYTES))
				return { payload, sendKey, receiveKey }
			},
		}
	}

	/** Costs no curve operation until `reply`, so garbage is cheap to refuse. */
	function readInitiation(message) {
		const remoteKey = message.subarray(0, KEY_BYTES)
		const sealed = message.subarray(KEY_BYTES)
		const state = mixEphemeral(start, remoteKey)
		return {
			payload: open(state, sealed),
			reply(payload) {
				const secret = crypto.randomBytes(KEY_BYTES)
				const publicKey = x25519.getPublicKey(secret)
				const read = mixHash(state, sealed)
				const final = afterReply(read, publicKey, secret, remoteKey)
				const [receiveKey, sendKey] = derive(final.chain, new Uint8Array(), 2)
				const message = concatBytes(publicKey, seal(final, payload))
				return { message, sendKey, receiveKey }
			},
		}
	}

	return { initiate, readInitiation }
}

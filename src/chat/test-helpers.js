import { startTestNode, startTestPhone, until } from '../../testing/index.js'
import { sealEnvelope } from '../protocol/envelope.js'
import { encodeMessage } from './message-body.js'

/** Connected phones that know each other, each with a log of its `messages` and `receipts`. */
export async function startTeam(t, callsigns, { node, ...options } = {}) {
	node ??= await startTestNode(t)
	const phones = []
	for (const callsign of callsigns) {
		const own = options[callsign]
		phones.push(await startChatPhone(t, node, { callsign, ...own }))
	}
	const knowsAll = ({ roster }) =>
		Object.keys(roster.store.getState().members).length >= phones.length - 1
	await until(() => phones.every(knowsAll))
	return [node, ...phones]
}

export async function startChatPhone(t, node, options) {
	const phone = await startTestPhone(t, undefined, options)
	const log = { messages: [], receipts: [] }
	phone.events.on('message', (message) => log.messages.push(message))
	phone.events.on('receipt', (receipt) => log.receipts.push(receipt))
	if (node) await connect(phone, node)
	return Object.assign(phone, log)
}

export async function connect(phone, node) {
	phone.link.connect(node.address)
	await until(() => phone.link.isConnected)
}

export const textsOf = async ({ chat }) =>
	(await chat.history()).map(({ text }) => text)

export const statesOf = ({ receipts }, id) =>
	receipts.filter((receipt) => receipt.id === id).map(({ state }) => state)

export const untilState = (phone, id, state) =>
	until(async () => (await phone.chat.get(id)).state === state)

export const untilMessages = (phone, count) =>
	until(() => phone.messages.length >= count)

/** Hands the node one message with a flipped bit, and one whose body is no message. */
export function addBadMessages(node, { ports, team, deviceId: sender }) {
	const seal = (digit, body) =>
		sealEnvelope(ports.crypto, team.keys, {
			kind: 'msg',
			id: digit.repeat(32),
			sender,
			body,
		})
	const tampered = seal(
		'1',
		encodeMessage({ callsign: 'Bad', color: '#000000', text: 'bad' }),
	)
	tampered[tampered.length - 20] ^= 1
	node.envelopes.add([tampered, seal('2', { text: 'bad' })], {})
}

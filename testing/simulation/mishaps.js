import { UserError } from '../../src/errors.js'
import { makeJpeg } from '../../src/photos/test-helpers.js'

export const YEAR_MS = 365 * 24 * 60 * 60 * 1000
const PHOTO = makeJpeg({ width: 200, height: 150, noise: 120 })

export const wrongDate = ({ between }) => Math.round(between(-20, 20) * YEAR_MS)

export const badLink = ({ between, pick }) => ({
	loss: pick([0, 0.05, 0.2, 0.3, 0.5]),
	burstMs: pick([0, 0, 100, 500]),
	duplicate: pick([0, 0.2]),
	delayMs: between(1, 40),
	jitterMs: pick([0, 10, 150]),
	kbps: pick([150, 400, 2000]),
})

async function say(run, phone, text) {
	run.sent.set(await phone.client.chat.send(text), { phone, text })
}

async function restartNode(run, chooseDisk) {
	const { world, dice, backups } = run
	const index = dice.below(world.nodes.length)
	if (world.nodes[index]) await world.stopNode(index)
	const disk = chooseDisk(backups[index])
	await world.startNode(index, { disk, skewMs: wrongDate(dice) })
}

/** A refused phone's user tries the passphrases that the team has had, one at a time. */
export async function retypePassphrase({ passphrases }, phone) {
	const { link, team } = phone.client
	if (link.store.getState().refusal !== 'wrong_passphrase') return
	await team.enterPassphrase(passphrases[++phone.tries % passphrases.length])
}

/** What can happen next, as `[weight, action]`. An action gets the run and a random phone. */
export const EVENTS = {
	message: [30, (run, phone) => say(run, phone, `message ${run.sent.size}`)],
	longMessage: [2, (run, phone) => say(run, phone, '👩‍🚒'.repeat(1000))],
	burst: [
		2,
		async (run, phone) => {
			for (let left = run.dice.below(60); left > 0; left--) {
				await say(run, phone, `burst ${run.sent.size}`)
			}
		},
	],
	photo: [
		2,
		async (run, phone) => {
			const id = await phone.client.chat.sendPhoto({ jpeg: PHOTO })
			run.sent.set(id, { phone, isPhoto: true })
		},
	],
	marker: [
		4,
		({ dice }, { client: { annotations } }) => {
			const held = dice.pick([
				undefined,
				...annotations.store.getState().markers,
			])
			if (held && dice.below(4) === 0) return annotations.remove(held.id)
			const place = { lat: dice.between(-80, 80), lon: dice.between(-170, 170) }
			return annotations.saveMarker({ id: held?.id, title: 'Camp', ...place })
		},
	],

	weather: [5, ({ world, dice }) => dice.pick(world.links).set(badLink(dice))],
	cut: [4, ({ world, dice }) => dice.pick(world.links).cut()],
	heal: [6, ({ world, dice }) => dice.pick(world.links).heal()],
	powerCut: [
		2,
		({ world, dice }) => {
			const index = dice.below(world.nodes.length)
			return world.nodes[index] && world.stopNode(index)
		},
	],
	restartNode: [4, (run) => restartNode(run, () => undefined)],
	wipeNode: [1, (run) => restartNode(run, () => null)],
	rollBackNode: [2, (run) => restartNode(run, (backup) => backup)],
	backUpNode: [
		4,
		({ world, dice, backups }) => {
			const index = dice.below(world.nodes.length)
			if (world.nodes[index]) backups[index] = world.diskOf(index)
		},
	],

	roam: [
		6,
		({ world, dice }, phone) => phone.roamTo(dice.below(world.nodes.length)),
	],
	walkAway: [2, (_, phone) => phone.walkAway()],
	restartPhone: [3, (_, phone) => phone.restart()],
	changePassphrase: [
		1,
		({ world, passphrases }, { client }) => {
			passphrases.push(`passphrase number ${passphrases.length}`)
			// It ends only as the clock runs, and may well be cut short.
			client.team.changePassphrase(passphrases.at(-1)).catch((error) => {
				if (!(error instanceof UserError)) world.errors.push(error.stack)
			})
		},
	],
	retypePassphrase: [10, retypePassphrase],
	setClock: [2, ({ dice }, phone) => (phone.skewMs = wrongDate(dice))],
}

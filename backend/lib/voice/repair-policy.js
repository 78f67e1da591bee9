import { BLOCK_MS } from '../../../src/voice/limits.js'

/** What is left of 450 ms from mouth to ear after the block, the codec and the phone's margin. */
const REPAIR_BUDGET_MS = 305
/** Time for one repeat of a rare loss, which only the next packet reveals. */
const CLEAN_WINDOW_MS = BLOCK_MS + 10
const LOSSY_FROM = 0.02
/** Copies are added until no more frames than this stay missing. */
const GOOD_ENOUGH = 0.003
/** Which earlier frames ride along. The second skips one, since losses come in runs. */
const COPY_OFFSETS = [1, 3]

/** Headers of a datagram on the air, and our own seal. */
export const PACKET_OVERHEAD_BYTES = 144

const clamp = (value, min, max) => Math.max(min, Math.min(max, value))

export const DIRECT_PATH = Object.freeze({ isLossy: false, delayMs: 0 })

export const extendPath = (path, link) => ({
	isLossy: path.isLossy || link.lossIn >= LOSSY_FROM,
	delayMs: path.delayMs + link.rttMs / 2,
})

/** How long a frame may be held up on its way and still be played. */
export function repairWindowMs({ isLossy, delayMs }) {
	const clean = CLEAN_WINDOW_MS + delayMs
	return isLossy ? Math.max(clean, REPAIR_BUDGET_MS - delayMs) : clean
}

/** How long to wait for a repeat before asking again. */
export const askEveryMs = (link) => Math.max(25, 1.25 * link.rttMs + 5)

function missingShare(link, copies) {
	const { lossOut, lossIn, rttMs } = link
	if (lossOut >= 1) return 1
	const noticedAfterMs = BLOCK_MS / (1 - lossOut)
	const leftMs = REPAIR_BUDGET_MS - rttMs - noticedAfterMs
	const asks = Math.max(0, leftMs / askEveryMs(link))
	const askFails = 1 - (1 - lossOut) * (1 - lossIn)
	return lossOut ** (1 + copies) * askFails ** asks
}

/** The forward error correction for a link: how far back each copy in a packet lies. */
export function copyOffsets(link) {
	const enough = COPY_OFFSETS.findIndex(
		(_, copies) => missingShare(link, copies) <= GOOD_ENOUGH,
	)
	return enough < 0 ? COPY_OFFSETS : COPY_OFFSETS.slice(0, enough)
}

/** The share of frames that a link would still lose after copies and repeats. */
export const residualLoss = (link) => missingShare(link, COPY_OFFSETS.length)

/** The air rate, both ways together, that a link's frames, copies and repeats share. */
export function budgetKbps(link) {
	const wanted = clamp(50 + 130 * (link.lossOut - 0.35), 50, 72)
	return Math.min(wanted, 0.6 * (link.throughputKbps ?? Infinity))
}

/** Leaves more of the budget for repair when any first hop needs it. */
export function opusBitrate(links) {
	const isStrained = links.some(
		(link) => link.lossOut > 0.12 || budgetKbps(link) < 40,
	)
	return isStrained ? 12_000 : 14_000
}

import { BLOCK_MS } from '../../../src/voice/limits.js'

/** What is left of 450 ms from mouth to ear after the block, the codec and the phone's margin. */
const REPAIR_BUDGET_MS = 315
/** Time for one repeat of a rare loss, which only the next packet reveals. */
const CLEAN_WINDOW_MS = BLOCK_MS + 10
/** Queues come and go on a crowded channel, too fast to measure, and each hop meets them anew. */
const CROWDED_HOP_MS = 40
const LOSSY_FROM = 0.02
const BULK_FROM_BYTES = 4096
/** A round trip measured in a busy moment stays high for long, and must not slow a clean path. */
const MAX_CLEAN_DELAY_MS = 25
/** Copies are added until no more frames than this stay missing. */
const GOOD_ENOUGH = 0.03
/** Any more would not fit the budget. */
const MAX_COPIES = 3
/** When more asks than this bring nothing, their airtime does more good as copies. */
const ASKING_WASTES_FROM = 0.8

/** One link's air rate with no repair. */
const CLEAN_KBPS = 36
const USUAL_CHANNEL_KBPS = 400
/** Lower estimates are often noise, and must not cost a small mesh its short delay. */
const SLOWEST_CHANNEL_KBPS = 250
/** Past this share of the channel, voice leaves too little for the bursts of everything else. */
const CROWDED_FROM = 0.45

/** Headers of a datagram on the air, and our own seal. */
export const PACKET_OVERHEAD_BYTES = 144

const clamp = (value, min, max) => Math.max(min, Math.min(max, value))

export const isLossy = (link) => link.lossIn >= LOSSY_FROM

/** The pieces of a photo or a map can hold a frame up as long as a repeat would. */
export const carriesBulk = (link) => link.queuedBytes > BULK_FROM_BYTES

/** All nodes in range share one channel, and a transmission crosses it once for each of them. */
export function isCrowded({ otherNodes, links }) {
	const rates = links.map((link) => link.throughputKbps ?? USUAL_CHANNEL_KBPS)
	return (
		otherNodes * CLEAN_KBPS >
		CROWDED_FROM * Math.max(SLOWEST_CHANNEL_KBPS, ...rates)
	)
}

export const extendPath = (path, link) => ({
	...path,
	isLossy: path.isLossy || isLossy(link),
	delayMs: path.delayMs + (path.isCrowded ? CROWDED_HOP_MS : link.rttMs / 2),
})

/** How long a frame may be held up on its way and still be played. */
export function repairWindowMs(path) {
	if (path.isCrowded) return REPAIR_BUDGET_MS + path.delayMs
	const clean = CLEAN_WINDOW_MS + Math.min(MAX_CLEAN_DELAY_MS, path.delayMs)
	return path.isLossy ? Math.max(clean, REPAIR_BUDGET_MS - path.delayMs) : clean
}

const askFails = ({ lossOut, lossIn }) => 1 - (1 - lossOut) * (1 - lossIn)

/** How long to wait for a repeat before asking again. */
export function askEveryMs(link) {
	const leastMs = askFails(link) > ASKING_WASTES_FROM ? 2 * BLOCK_MS : 25
	return Math.max(leastMs, 1.25 * link.rttMs + 5)
}

function missingShare(link, copies) {
	const { lossOut, rttMs } = link
	if (lossOut >= 1) return 1
	const noticedAfterMs = BLOCK_MS / (1 - lossOut)
	const leftMs = REPAIR_BUDGET_MS - rttMs - noticedAfterMs
	const asks = Math.max(0, leftMs / askEveryMs(link))
	return lossOut ** (1 + copies) * askFails(link) ** asks
}

/** The forward error correction for a link: how many earlier frames ride in each packet. */
export function copiesFor(link) {
	let copies = 0
	while (copies < MAX_COPIES && missingShare(link, copies) > GOOD_ENOUGH)
		copies++
	return copies
}

/** The share of frames that a link would still lose after copies and repeats. */
export const residualLoss = (link) => missingShare(link, MAX_COPIES)

/** The air rate, both ways together, that a link's frames, copies and repeats share. */
export function budgetKbps(link) {
	const wanted = clamp(53 + 200 * (link.lossOut - 0.35), 53, 74)
	return Math.min(wanted, 0.6 * (link.throughputKbps ?? Infinity))
}

/** Leaves more of the budget for repair when any first hop needs it. */
export function opusBitrate({ links, path }) {
	const loss = Math.max(0, ...links.map((link) => link.lossOut))
	const budget = Math.min(...links.map(budgetKbps))
	if (loss > 0.55 || budget < 35) return 9000
	if (loss > 0.12) return 10_000
	return budget < 45 || path.isCrowded ? 11_000 : 13_000
}

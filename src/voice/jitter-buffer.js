import { BLOCK_MS, MIN_MARGIN_MS } from './limits.js'
import { levelOf, samplesIn } from './pcm.js'

/** Shorter than a syllable, so the word is still understood. */
const MAX_SLIP_MS = 2 * BLOCK_MS
const MAX_MARGIN_MS = 240
const MARGIN_UP_MS = 40
const MARGIN_DOWN_MS = 10
/** Half a second of steady arrivals shows that a delay is no longer needed. */
const SETTLE_BLOCKS = 8
const MAX_SETTLE_BLOCKS = 128
/** Speech is never skipped to catch up, unless it runs this far behind. */
const MAX_SPARE_MS = 1000
/** On the meter's scale: 18 dB under the talker's recent peak. */
const PAUSE_DEPTH = 0.36
const PEAK_DECAY = 0.002
/** Room for a late timer, before the first block is due. */
const START_LEAD_MS = 30

const newTalk = (marginMs) => ({
	marginMs,
	/** The blocks that came before `start`, the time of block 0, was fixed. */
	opening: [],
	start: undefined,
	index: 0,
	fullWaitMs: 0,
	shiftedMs: 0,
	spares: [],
	underruns: 0,
	lastUnderrun: -Infinity,
	peak: 0,
	quietBlocks: 0,
})

/**
 * Decides when each block of a transmission plays. The speaker's own queue holds
 * the audio, so once it has started, neither a busy screen nor a frozen timer can break it up.
 *
 * The delay stays put, since a change is audible. It grows when speech would
 * otherwise be lost, and shrinks again in the talker's pauses.
 */
export class JitterBuffer {
	#clock
	#play
	#onQueued
	#queuedUntil = -Infinity
	#nextMarginMs = MIN_MARGIN_MS
	#talk

	/** `onQueued(samples, at)` tells of each block that will be heard, and when. */
	constructor({ clock, play, onQueued }) {
		this.#clock = clock
		this.#play = play
		this.#onQueued = onQueued
	}

	/** How long the speaker will go on with what it has been given. */
	get queuedMs() {
		return Math.max(0, this.#queuedUntil - this.#clock.monotonic())
	}

	/** `waitMs` is how long the node wants the block held, so that later ones can still be repaired. */
	push({ index, samples, waitMs }) {
		const now = this.#clock.monotonic()
		const talk = (this.#talk ??= newTalk(this.#nextMarginMs))
		const block = {
			index,
			samples,
			waitMs,
			wantedAt: now + waitMs + talk.marginMs,
		}
		if (talk.start !== undefined) return this.#place(block)

		// The first packet is often the slowest, so the start is left open while there is time.
		talk.opening.push(block)
		talk.cancelStart?.()
		const leftMs = this.#firstDue(now) - now
		if (leftMs < BLOCK_MS + START_LEAD_MS) this.#start()
		else
			talk.cancelStart = this.#clock.after(leftMs - START_LEAD_MS, () =>
				this.#start(),
			)
	}

	/** The next block will belong to another transmission. */
	end() {
		if (!this.#talk) return
		if (this.#talk.start === undefined) this.#start()
		if (this.#talk.underruns === 0) this.#learnMargin(-MARGIN_DOWN_MS)
		this.#talk = undefined
	}

	/** When the first block should play, going by the quickest one so far. */
	#firstDue(now) {
		const { opening } = this.#talk
		const times = opening.map(
			({ index, wantedAt }) => wantedAt - (index - opening[0].index) * BLOCK_MS,
		)
		return Math.max(Math.min(...times), this.#queuedUntil, now)
	}

	#start() {
		const talk = this.#talk
		talk.cancelStart?.()
		const now = this.#clock.monotonic()
		talk.start = this.#firstDue(now) - talk.opening[0].index * BLOCK_MS
		for (const block of talk.opening.splice(0)) this.#place(block, now)
	}

	#place({ index, samples, waitMs, wantedAt }, now = this.#clock.monotonic()) {
		const talk = this.#talk
		if (index <= talk.index) return
		talk.index = index

		const due = () => talk.start + index * BLOCK_MS
		// A block that is late only for having been repaired is no reason to delay the rest.
		talk.fullWaitMs = Math.max(talk.fullWaitMs, waitMs)
		const repairMs = talk.fullWaitMs - waitMs
		if (now - due() > repairMs + 1) this.#underrun(now - due())
		const shift = this.#shiftFor(due() - wantedAt, this.#isPause(samples))
		this.#shift(shift)
		if (shift >= 0) this.#enqueue(samples, due(), now)
	}

	/** A lone slip costs a little sound. Anything more moves the rest later. */
	#underrun(lateMs) {
		const talk = this.#talk
		// The blocks that one stall held up come together, each less late than the last.
		const isSameStall =
			talk.index === talk.lastUnderrun + 1 &&
			lateMs < talk.lateMs - BLOCK_MS / 2
		if (isSameStall) return
		talk.lateMs = lateMs
		const isLone = talk.index - talk.lastUnderrun > 2 * SETTLE_BLOCKS
		talk.lastUnderrun = talk.index
		talk.underruns++
		this.#learnMargin(MARGIN_UP_MS)
		if (isLone && lateMs < MAX_SLIP_MS) return
		this.#shift(Math.ceil(lateMs / BLOCK_MS) * BLOCK_MS)
	}

	#shiftFor(spareMs, isPause) {
		const { spares, underruns, shiftedMs } = this.#talk
		spares.push(spareMs)
		if (spares.length > MAX_SETTLE_BLOCKS) spares.shift()
		if (spareMs > MAX_SPARE_MS) return -BLOCK_MS
		if (!isPause || spares.length < SETTLE_BLOCKS) return 0

		const shortMs = -Math.max(...spares.slice(-SETTLE_BLOCKS))
		if (shortMs > BLOCK_MS) return Math.floor(shortMs / BLOCK_MS) * BLOCK_MS

		// A link that stalls again and again has to prove itself for longer.
		const proof = SETTLE_BLOCKS * Math.max(1, underruns) ** 2
		const enough = shiftedMs > 0 ? BLOCK_MS / 2 : 1.5 * BLOCK_MS
		return Math.min(...spares.slice(-proof)) >= enough ? -BLOCK_MS : 0
	}

	#shift(ms) {
		if (ms === 0) return
		const talk = this.#talk
		talk.start += ms
		talk.shiftedMs += ms
		talk.spares = talk.spares.map((spare) => spare + ms)
	}

	/** One quiet block may be a soft consonant, so a pause takes two. */
	#isPause(samples) {
		const talk = this.#talk
		const level = levelOf(samples)
		talk.peak = Math.max(level, talk.peak - PEAK_DECAY)
		const isQuiet = level <= Math.max(0, talk.peak - PAUSE_DEPTH)
		talk.quietBlocks = isQuiet ? talk.quietBlocks + 1 : 0
		return talk.quietBlocks >= 2
	}

	#enqueue(samples, due, now) {
		const gap = samplesIn(due - Math.max(now, this.#queuedUntil))
		if (gap > 0) this.#play(new Int16Array(gap))
		if (-gap < samples.length) this.#play(samples.subarray(Math.max(0, -gap)))
		this.#queuedUntil = due + BLOCK_MS
		this.#onQueued(samples, Math.max(due, now))
	}

	#learnMargin(stepMs) {
		const marginMs = Math.max(MIN_MARGIN_MS, this.#nextMarginMs + stepMs)
		this.#nextMarginMs = Math.min(MAX_MARGIN_MS, marginMs)
	}
}

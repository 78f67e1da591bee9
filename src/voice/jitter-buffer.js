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

/**
 * Decides when each block of a transmission plays. The speaker's own queue holds
 * the audio, so neither a busy screen nor a frozen timer can break it up.
 *
 * The delay stays put, since a change is audible. It grows when speech would
 * otherwise be lost, and shrinks again in the talker's pauses.
 */
export class JitterBuffer {
	#clock
	#play
	#queuedUntil = -Infinity
	#nextMarginMs = MIN_MARGIN_MS
	#talk

	constructor({ clock, play }) {
		this.#clock = clock
		this.#play = play
	}

	/** How long the speaker will go on with what it has been given. */
	get queuedMs() {
		return Math.max(0, this.#queuedUntil - this.#clock.monotonic())
	}

	/**
	 * `waitMs` is how long the node wants the block held, so that later ones can still
	 * be repaired. Returns the time until it is heard, or undefined if it is left out.
	 */
	push({ index, samples, waitMs }) {
		const now = this.#clock.monotonic()
		const talk = (this.#talk ??= this.#begin(now, index, waitMs))
		if (index <= talk.index) return undefined
		talk.index = index

		const due = () => talk.start + index * BLOCK_MS
		if (due() < now) this.#underrun(now - due())
		const spareMs = due() - (now + waitMs + talk.marginMs)
		const shift = this.#shiftFor(spareMs, this.#isPause(samples))
		this.#shift(shift)
		return shift < 0 ? undefined : this.#enqueue(samples, due(), now)
	}

	/** The next block will belong to another transmission. */
	end() {
		if (this.#talk?.underruns === 0) this.#learnMargin(-MARGIN_DOWN_MS)
		this.#talk = undefined
	}

	#begin(now, index, waitMs) {
		const marginMs = this.#nextMarginMs
		const first = Math.max(now + waitMs + marginMs, now, this.#queuedUntil)
		return {
			start: first - index * BLOCK_MS,
			index: 0,
			marginMs,
			shiftedMs: 0,
			spares: [],
			underruns: 0,
			lastUnderrun: -Infinity,
			peak: 0,
			quietBlocks: 0,
		}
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
		const enough = shiftedMs > 0 ? BLOCK_MS / 2 : 2 * BLOCK_MS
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
		return Math.max(0, due - now)
	}

	#learnMargin(stepMs) {
		const marginMs = Math.max(MIN_MARGIN_MS, this.#nextMarginMs + stepMs)
		this.#nextMarginMs = Math.min(MAX_MARGIN_MS, marginMs)
	}
}

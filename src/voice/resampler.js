/** Zero crossings of the filter on each side: flat to 6.5 kHz at 16 kHz, for 1 ms of delay. */
const CROSSINGS = 16

const gcd = (a, b) => (b === 0 ? a : gcd(b, a % b))
const sinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x))
const blackman = (x) =>
	0.42 + 0.5 * Math.cos(Math.PI * x) + 0.08 * Math.cos(2 * Math.PI * x)

/** Changes the sample rate of a stream of floats, with a polyphase windowed-sinc filter. */
export class Resampler {
	#step
	/** One filter for each place between two input samples where an output can fall. */
	#filters
	#pending
	#position = 0

	constructor({ from, to }) {
		const phases = to / gcd(from, to)
		const cutoff = Math.min(1, to / from)
		const reach = Math.ceil(CROSSINGS / cutoff)
		this.#step = from / gcd(from, to)
		this.#pending = new Float32Array(reach - 1)
		this.#filters = Array.from({ length: phases }, (_, phase) =>
			new Float32Array(2 * reach).map((_, tap) => {
				const distance = tap - (reach - 1) - phase / phases
				return cutoff * sinc(cutoff * distance) * blackman(distance / reach)
			}),
		)
	}

	push(floats) {
		const input = new Float32Array(this.#pending.length + floats.length)
		input.set(this.#pending)
		input.set(floats, this.#pending.length)

		const phases = this.#filters.length
		const taps = this.#filters[0].length
		const span = (input.length - taps + 1) * phases - this.#position
		const output = new Float32Array(Math.max(0, Math.ceil(span / this.#step)))
		for (let i = 0; i < output.length; i++) {
			const start = Math.floor(this.#position / phases)
			const filter = this.#filters[this.#position % phases]
			let sum = 0
			for (let tap = 0; tap < taps; tap++)
				sum += filter[tap] * input[start + tap]
			output[i] = sum
			this.#position += this.#step
		}

		this.#pending = input.slice(Math.floor(this.#position / phases))
		this.#position %= phases
		return output
	}
}

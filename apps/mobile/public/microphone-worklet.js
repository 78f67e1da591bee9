/** About 10 ms at a microphone's usual rate. A message for each quantum would be 375 a second. */
const BATCH = 512

registerProcessor(
	'microphone',
	class extends AudioWorkletProcessor {
		#batch = new Float32Array(BATCH)
		#filled = 0
		#hasRun = false

		process([[samples]]) {
			if (!samples) return !this.#hasRun
			this.#hasRun = true
			this.#batch.set(samples, this.#filled)
			this.#filled = (this.#filled + samples.length) % BATCH
			if (this.#filled === 0) this.port.postMessage(this.#batch)
			return true
		}
	},
)

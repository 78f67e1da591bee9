/** fast-check options: brief and repeatable, unless FUZZ_RUNS or FUZZ_SEED ask for more. */
export const fuzzOptions = {
	numRuns: Number(process.env.FUZZ_RUNS ?? 200),
	seed: Number(process.env.FUZZ_SEED ?? 902928),
}

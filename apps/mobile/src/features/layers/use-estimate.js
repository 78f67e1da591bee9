import { useEffect, useState } from 'react'

/** Each estimate asks a tile server for samples, so a run of taps makes only one. */
const SETTLE_MS = 400

/** The node's estimate for a region: neither `estimate` nor `error` while it is awaited. */
export function useEstimate(layers, region) {
	const [answer, setAnswer] = useState()
	const current = answer?.region === region ? answer : undefined

	useEffect(() => {
		if (current) return undefined
		let wanted = true
		const keep = (outcome) => wanted && setAnswer({ region, ...outcome })
		const timer = setTimeout(() => {
			layers.estimateRegion(region).then(
				(estimate) => keep({ estimate }),
				({ message }) => keep({ error: message }),
			)
		}, SETTLE_MS)
		return () => {
			wanted = false
			clearTimeout(timer)
		}
	}, [layers, region, current])

	return { ...current, retry: () => setAnswer(undefined) }
}

import { useEffect, useState } from 'react'

/** The wall time, renewed each second for as long as an age is on the screen. */
export function useNow(ticking) {
	const [now, setNow] = useState(Date.now)
	useEffect(() => {
		if (!ticking) return undefined
		const timer = setInterval(() => setNow(Date.now()), 1000)
		return () => clearInterval(timer)
	}, [ticking])
	return now
}

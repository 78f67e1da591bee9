import { useEffect, useState } from 'react'
import { startOfDay } from './format-time'

const CHECK_EVERY_MS = 60_000

/** The start of the current day, so that "Today" turns into "Yesterday" during a night search. */
export function useToday() {
	const [today, setToday] = useState(() => startOfDay(Date.now()))
	useEffect(() => {
		const check = () => setToday(startOfDay(Date.now()))
		const timer = setInterval(check, CHECK_EVERY_MS)
		return () => clearInterval(timer)
	}, [])
	return today
}

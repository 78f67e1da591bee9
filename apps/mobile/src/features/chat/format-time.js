// Built once: making a formatter costs far more than using one.
const CLOCK = new Intl.DateTimeFormat(undefined, {
	hour: 'numeric',
	minute: '2-digit',
})
const DAY = { weekday: 'short', month: 'short', day: 'numeric' }
const THIS_YEAR = new Intl.DateTimeFormat(undefined, DAY)
const ANY_YEAR = new Intl.DateTimeFormat(undefined, { ...DAY, year: 'numeric' })

export const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0)

export const formatClock = (time) => CLOCK.format(time)

export function formatDay(time, now) {
	const day = startOfDay(time)
	if (day === startOfDay(now)) return 'Today'
	if (day === startOfDay(startOfDay(now) - 1)) return 'Yesterday'
	const isThisYear =
		new Date(time).getFullYear() === new Date(now).getFullYear()
	return (isThisYear ? THIS_YEAR : ANY_YEAR).format(time)
}

export const formatMoment = (time, now) =>
	`${formatDay(time, now)}, ${formatClock(time)}`

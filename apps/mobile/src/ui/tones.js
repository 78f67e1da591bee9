import { useTheme } from '@/theme'

/** The ink and the ground of a chip or banner. */
export function useTone(tone) {
	const { colors } = useTheme()
	return tone === 'neutral'
		? { ink: colors.text, ground: colors.surface }
		: { ink: colors[tone], ground: colors[`${tone}Surface`] }
}

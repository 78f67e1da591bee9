import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useId, useState } from 'react'
import { TextInput, View } from 'react-native'
import { fonts, makeStyles, radius, space, type, useTheme } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'

// A keyboard must neither change a secret nor learn it.
const SECRET_INPUT = {
	autoCapitalize: 'none',
	autoComplete: 'off',
	autoCorrect: false,
	spellCheck: false,
}

export function Field({
	label,
	error,
	hint,
	secret,
	style,
	onFocus,
	onBlur,
	...input
}) {
	const styles = useStyles()
	const { colors } = useTheme()
	const noteId = useId()
	const [focused, setFocused] = useState(false)
	const [revealed, setRevealed] = useState(false)

	return (
		<View style={[styles.field, style]}>
			<Text variant="label" aria-hidden>
				{label}
			</Text>
			<View
				style={[styles.box, focused && styles.focused, error && styles.invalid]}
			>
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					aria-describedby={error || hint ? noteId : undefined}
					placeholderTextColor={colors.muted}
					secureTextEntry={secret && !revealed}
					style={styles.input}
					onFocus={(event) => {
						setFocused(true)
						onFocus?.(event)
					}}
					onBlur={(event) => {
						setFocused(false)
						onBlur?.(event)
					}}
					{...(secret && SECRET_INPUT)}
					{...input}
				/>
				{secret && (
					<IconButton
						icon={revealed ? EyeOff : Eye}
						color="muted"
						label={revealed ? 'Hide what I type' : 'Show what I type'}
						onPress={() => setRevealed(!revealed)}
					/>
				)}
			</View>
			{error ? (
				<View id={noteId} role="alert" aria-live="polite" style={styles.note}>
					<Icon icon={CircleAlert} size={20} color="danger" />
					<Text variant="caption" color="danger" medium style={styles.error}>
						{error}
					</Text>
				</View>
			) : hint ? (
				<Text id={noteId} variant="caption" color="muted">
					{hint}
				</Text>
			) : null}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	field: { gap: space.sm },
	box: {
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radius.md,
		borderWidth: 1,
		// Leaves room for the thicker border, so the text does not shift.
		padding: 1,
		borderColor: colors.outline,
		backgroundColor: colors.surface,
	},
	focused: { borderWidth: 2, padding: 0, borderColor: colors.primary },
	invalid: { borderWidth: 2, padding: 0, borderColor: colors.danger },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 52,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		fontFamily: fonts.regular,
		fontSize: type.body.fontSize,
		color: colors.text,
		// The box shows the focus instead.
		outlineStyle: 'solid',
		outlineWidth: 0,
	},
	note: { flexDirection: 'row', gap: space.sm },
	error: { flex: 1 },
}))

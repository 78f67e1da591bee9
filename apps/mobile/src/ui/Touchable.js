import { Pressable, StyleSheet } from 'react-native'

/** The base of every control. It shows hover, press and the disabled state. */
export function Touchable({
	role = 'button',
	label,
	disabled,
	style,
	...props
}) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			style={(state) => [
				typeof style === 'function' ? style(state) : style,
				state.hovered && styles.hovered,
				state.pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	hovered: { opacity: 0.92 },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.45 },
})

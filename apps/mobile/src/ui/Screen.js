import { router } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { createContext, useContext } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, size, space } from '@/theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** True under the tabs, whose bar already keeps clear of the home indicator. */
export const AboveTabBar = createContext(false)

/** A page that was opened by its address has nothing to go back to. */
export function goBack() {
	if (router.canGoBack()) router.back()
	else router.replace('/')
}

export function Screen({
	title,
	subtitle,
	back,
	actions,
	banner,
	footer,
	scroll = true,
	padded = true,
	wide,
	children,
	style,
	testID,
}) {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const aboveTabBar = useContext(AboveTabBar)
	const column = [styles.column, !wide && styles.narrow]
	const margins = padded && styles.margins

	return (
		<View
			style={[
				styles.screen,
				{
					paddingLeft: insets.left,
					paddingRight: insets.right,
					paddingBottom: aboveTabBar ? 0 : insets.bottom,
				},
			]}
			testID={testID}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.fill, { paddingTop: insets.top }]}
			>
				{title || back || actions ? (
					<Header {...{ title, subtitle, back, actions }} style={column} />
				) : null}
				{banner && <View style={[column, styles.margins]}>{banner}</View>}
				{scroll ? (
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[column, styles.scrolled, margins, style]}
					>
						{children}
					</ScrollView>
				) : (
					<View style={[column, styles.fill, margins, style]}>{children}</View>
				)}
				{footer && (
					<View style={[column, margins, padded && styles.footer]}>
						{footer}
					</View>
				)}
			</KeyboardAvoidingView>
		</View>
	)
}

function Header({ title, subtitle, back, actions, style }) {
	const styles = useStyles()
	return (
		<View style={[style, styles.header, back && styles.afterArrow]}>
			{back && (
				<IconButton
					icon={ArrowLeft}
					label="Back"
					onPress={typeof back === 'function' ? back : goBack}
					testID="back"
				/>
			)}
			<View style={styles.fill}>
				{title ? (
					<Text
						role="heading"
						aria-level={1}
						variant={back ? 'heading' : 'title'}
						numberOfLines={2}
					>
						{title}
					</Text>
				) : null}
				{subtitle ? (
					<Text variant="caption" color="muted" numberOfLines={2}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{actions}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	fill: { flex: 1 },
	column: { width: '100%', alignSelf: 'center' },
	narrow: { maxWidth: size.content },
	margins: { paddingHorizontal: space.lg },
	scrolled: { flexGrow: 1, paddingBottom: space.xl },
	footer: { paddingVertical: space.md, gap: space.sm },
	header: {
		minHeight: 64,
		paddingLeft: space.lg,
		paddingRight: space.xs,
		paddingVertical: space.sm,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
	},
	afterArrow: { paddingLeft: space.xs },
}))

import RadioTower from 'lucide-react-native/icons/radio-tower'
import { StyleSheet, View } from 'react-native'
import { radius, size, space } from '@/theme'
import { Icon, Text, Touchable } from '@/ui'
import { formatClock } from './format-time'
import { PhotoPart, photoFrame } from './PhotoPart'
import { RECEIPTS } from './receipts'
import { useBubbleColors } from './sender-colors'

const JOINED_CORNER = 6
const VIA = { lora: 'Also on LoRa', handheld: 'LoRa' }

export function Bubble({ message, sender, first, last, onOpen, onViewPhoto }) {
	const { own, text, photo, via, state } = message
	const ink = useBubbleColors({ own, state, color: sender.color })
	const side = own ? 'Right' : 'Left'
	const time = formatClock(message.createdAt)

	return (
		<Touchable
			onPress={() => (photo?.stored ? onViewPhoto : onOpen)(message)}
			onLongPress={() => onOpen(message)}
			style={[
				styles.bubble,
				{ backgroundColor: ink.ground },
				photo && { width: photoFrame(photo).width },
				(!first || !own) && { [`borderTop${side}Radius`]: JOINED_CORNER },
				(!last || own) && { [`borderBottom${side}Radius`]: JOINED_CORNER },
			]}
			testID="message"
		>
			{first && !own && (
				<Text
					variant="caption"
					medium
					color={ink.name}
					numberOfLines={1}
					style={[styles.name, photo && styles.nameOverPhoto]}
					testID="message-sender"
				>
					{sender.label}
				</Text>
			)}
			{photo && <PhotoPart message={message} />}
			<View style={[styles.body, first && !own && !photo && styles.underName]}>
				{text ? (
					<Text color={ink.text} style={styles.text} testID="message-text">
						{text}
					</Text>
				) : null}
				<View style={styles.footer}>
					{via && (
						<>
							<Icon icon={RadioTower} size={14} color={ink.muted} />
							<Text variant="caption" color={ink.muted} testID="message-lora">
								{VIA[via]} ·
							</Text>
						</>
					)}
					<Text variant="caption" color={ink.muted} tabular>
						{time}
					</Text>
					{own && (
						<Icon
							icon={RECEIPTS[state].icon}
							size={18}
							color={ink.muted}
							role="img"
							aria-hidden={false}
							aria-label={RECEIPTS[state].label}
							testID={`receipt-${state}`}
						/>
					)}
				</View>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	bubble: {
		flexShrink: 1,
		maxWidth: 480,
		minHeight: size.target,
		justifyContent: 'center',
		borderRadius: radius.lg,
		// Stacked accents must not draw over the messages around them.
		overflow: 'hidden',
	},
	name: { paddingHorizontal: space.md, paddingTop: space.sm },
	nameOverPhoto: { paddingBottom: space.xs },
	// The time shares the line of a short text, and drops below a long one.
	body: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'flex-end',
		columnGap: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
	},
	underName: { paddingTop: 0 },
	text: { maxWidth: '100%' },
	footer: {
		flexGrow: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: space.xs,
	},
})

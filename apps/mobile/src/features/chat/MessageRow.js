import { memo } from 'react'
import { View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, size, space } from '@/theme'
import { Avatar, showError, Text, Touchable } from '@/ui'
import { Bubble } from './Bubble'
import { formatDay } from './format-time'
import { useSender } from './use-sender'

const AVATAR_SIZE = 32

export const MessageRow = memo(function MessageRow({
	row: { message, opensDay, unreadBelow, first, last },
	today,
	highlighted,
	onOpen,
	onViewPhoto,
}) {
	const styles = useStyles()
	const sender = useSender(message)
	return (
		<View>
			{opensDay && (
				<Text
					variant="caption"
					color="muted"
					medium
					center
					style={styles.day}
					testID="day-separator"
				>
					{formatDay(message.createdAt, today)}
				</Text>
			)}
			{unreadBelow > 0 && <UnreadDivider count={unreadBelow} />}
			<View
				style={[
					styles.row,
					message.own && styles.own,
					first && styles.first,
					highlighted && styles.highlighted,
				]}
				testID={highlighted ? 'found-message' : undefined}
			>
				{!message.own && (
					<View style={styles.avatar}>
						{first && (
							<Avatar
								callsign={sender.callsign}
								color={sender.color}
								size={AVATAR_SIZE}
							/>
						)}
					</View>
				)}
				<Bubble {...{ message, sender, first, last, onOpen, onViewPhoto }} />
			</View>
			{message.state === 'failed' && <Retry id={message.id} />}
		</View>
	)
})

function UnreadDivider({ count }) {
	const styles = useStyles()
	return (
		<View style={styles.divider} testID="unread-divider">
			<View style={styles.rule} />
			<Text variant="caption" color="primary" medium>
				{count === 1 ? '1 unread message' : `${count} unread messages`}
			</Text>
			<View style={styles.rule} />
		</View>
	)
}

function Retry({ id }) {
	const styles = useStyles()
	const { chat } = useClient()
	return (
		<Touchable
			onPress={() => chat.retry(id).catch(showError)}
			style={styles.retry}
			testID="message-retry"
		>
			<Text color="danger">Not sent.</Text>
			<Text color="danger" medium style={styles.underlined}>
				Retry
			</Text>
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	day: { paddingTop: space.lg, paddingBottom: space.xs },
	row: {
		flexDirection: 'row',
		gap: space.sm,
		paddingVertical: 1,
		paddingLeft: space.md,
		paddingRight: space.xxl + space.sm,
	},
	own: {
		justifyContent: 'flex-end',
		paddingLeft: size.control,
		paddingRight: space.md,
	},
	first: { marginTop: space.sm },
	highlighted: {
		backgroundColor: colors.warningSurface,
		borderRadius: radius.sm,
	},
	avatar: { width: AVATAR_SIZE },
	divider: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		paddingHorizontal: space.md,
		paddingTop: space.md,
		paddingBottom: space.xs,
	},
	rule: { flex: 1, height: 1, backgroundColor: colors.primary },
	retry: {
		alignSelf: 'flex-end',
		minHeight: size.target,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		paddingHorizontal: space.lg,
	},
	underlined: { textDecorationLine: 'underline' },
}))

import Pencil from 'lucide-react-native/icons/pencil'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { size, space } from '@/theme'
import { Chip } from '@/ui'
import { openEditor, useQuickReplies } from './use-quick-replies'

export function QuickReplyStrip({ onSend, leading }) {
	const replies = useQuickReplies()
	// A mouse has no other way to scroll sideways.
	const showsScrollbar = useWindowDimensions().width >= size.content
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={showsScrollbar}
			keyboardShouldPersistTaps="always"
			contentContainerStyle={styles.strip}
			testID="quick-reply-strip"
		>
			{leading}
			{replies.map(({ id, text }) => (
				<Chip
					key={id}
					label={text}
					tone="primary"
					onPress={() => onSend(id)}
					testID="quick-reply"
				/>
			))}
			<Chip
				label={replies.length ? 'Edit' : 'Add quick replies'}
				icon={Pencil}
				onPress={openEditor}
				testID="quick-replies-edit"
			/>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	strip: { gap: space.sm, paddingHorizontal: space.md },
})

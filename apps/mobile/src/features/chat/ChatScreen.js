import { TEXTS } from '@core/texts'
import { useIsFocused } from 'expo-router'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Search from 'lucide-react-native/icons/search'
import { useCallback, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { LinkBanner } from '@/features/link/LinkBanner'
import { NeedsNode, useIsStandalone } from '@/features/link/NeedsNode'
import { openConnection } from '@/features/link/open-connection'
import { space } from '@/theme'
import { Banner, EmptyState, IconButton, Screen } from '@/ui'
import { ChatSearch } from './ChatSearch'
import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { MessageSheet } from './MessageSheet'
import { PhotoViewer } from './PhotoViewer'
import { useThreadPosition } from './use-thread-position'

/** Drawn only while its tab is in front, so nothing is marked as read from behind the map. */
export function ChatScreen() {
	return useIsFocused() ? <OpenChat /> : null
}

function OpenChat() {
	const { chat, roster } = useClient()
	const standalone = useIsStandalone()
	const isEmpty = useStore(
		chat.store,
		({ messages, hasOlder, hasNewer }) =>
			!messages.length && !hasOlder && !hasNewer,
	)
	const teammates = useStore(roster.store, countTeammates)
	const { position, toNewest, toUnread, toFound } = useThreadPosition(chat)
	const list = useRef()
	const [search, setSearch] = useState({ open: false, query: '' })
	const [opened, setOpened] = useState()
	const onOpen = useCallback(({ id }) => setOpened({ id }), [])
	const onViewPhoto = useCallback(
		({ id }) => setOpened({ id, photo: true }),
		[],
	)
	const closeSearch = () => setSearch({ ...search, open: false })

	return (
		<Screen
			title="Chat"
			subtitle={standalone ? undefined : describeTeam(teammates)}
			scroll={false}
			padded={false}
			banner={<LinkBanner style={styles.banner} />}
			actions={
				!isEmpty && (
					<IconButton
						icon={Search}
						label="Search messages"
						onPress={() => setSearch({ ...search, open: true })}
						testID="chat-search-open"
					/>
				)
			}
			footer={
				standalone ? (
					!isEmpty && <ConnectToWrite />
				) : (
					<Composer onSent={() => list.current?.showSent()} />
				)
			}
			testID="chat"
		>
			{isEmpty ? (
				<NoMessages />
			) : (
				position && (
					<MessageList
						key={position.key}
						ref={list}
						{...{ position, toNewest, toUnread, onOpen, onViewPhoto }}
					/>
				)
			)}
			{opened && <Opened {...opened} onClose={() => setOpened(undefined)} />}
			{search.open && (
				<ChatSearch
					query={search.query}
					onChangeQuery={(query) => setSearch({ open: true, query })}
					onPick={(id) => toFound(id).then(closeSearch)}
					onClose={closeSearch}
				/>
			)}
		</Screen>
	)
}

const countTeammates = ({ members }) =>
	Object.values(members).filter(({ removed }) => !removed).length

function describeTeam(teammates) {
	if (teammates === 0) return 'Encrypted · no teammates yet'
	return `Encrypted · you and ${teammates} ${teammates === 1 ? 'teammate' : 'teammates'}`
}

/** Follows the message as its receipts come in, and closes with it when it is deleted. */
function Opened({ id, photo, onClose }) {
	const message = useStore(useClient().chat.store, ({ messages }) =>
		messages.find((shown) => shown.id === id),
	)
	if (!message) return null
	const Details = photo ? PhotoViewer : MessageSheet
	return <Details message={message} onClose={onClose} />
}

function NoMessages() {
	return (
		<NeedsNode
			icon={MessageSquare}
			text="Messages and photos travel over the mesh, encrypted with the team’s passphrase."
		>
			<EmptyState
				icon={MessageSquare}
				title="No messages yet"
				text="Write to the team, or tap a quick reply below."
				testID="chat-empty"
			/>
		</NeedsNode>
	)
}

function ConnectToWrite() {
	const client = useClient()
	return (
		<Banner
			text={TEXTS.needsNode}
			action={{ label: 'Connect', onPress: () => openConnection(client) }}
			style={styles.connect}
			testID="needs-node"
		/>
	)
}

const styles = StyleSheet.create({
	banner: { marginBottom: space.sm },
	connect: { margin: space.md },
})

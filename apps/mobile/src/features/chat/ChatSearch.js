import { MAX_SEARCH_RESULTS } from '@core/chat/search'
import { FlashList } from '@shopify/flash-list'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { EmptyState, Field, Screen, showError, Spinner, Text } from '@/ui'
import { FullScreen } from './FullScreen'
import { SearchResult } from './SearchResult'
import { useToday } from './use-today'

export function ChatSearch({ query, onChangeQuery, onPick, onClose }) {
	const results = useResults(query)
	return (
		<FullScreen label="Search messages" onClose={onClose}>
			<Screen title="Search" back={onClose} scroll={false} testID="chat-search">
				<Field
					label="Words or a callsign"
					value={query}
					onChangeText={onChangeQuery}
					autoFocus
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="search"
					testID="search-input"
				/>
				<Results query={query} results={results} onPick={onPick} />
			</Screen>
		</FullScreen>
	)
}

/** The last finished search, which stays on screen while the next one runs. */
function useResults(query) {
	const { chat } = useClient()
	const [results, setResults] = useState()
	useEffect(() => {
		const search = new AbortController()
		const { signal } = search
		chat.search(query, { signal }).then((found) => {
			if (!signal.aborted) setResults({ query, found })
		}, showError)
		return () => search.abort()
	}, [chat, query])
	return results
}

function Results({ query, results, onPick }) {
	const today = useToday()
	if (!query.trim()) {
		return (
			<EmptyState
				icon={Search}
				title="Search the team’s chat"
				text="Capitals and accents do not matter."
			/>
		)
	}
	if (!results?.found.length) {
		return results?.query === query ? (
			<EmptyState
				icon={SearchX}
				title="No messages match"
				text="Try fewer or shorter words."
				testID="search-empty"
			/>
		) : (
			<Spinner label="Searching" style={styles.note} />
		)
	}
	const { length } = results.found
	return (
		<>
			<Text variant="caption" color="muted" role="status" style={styles.note}>
				{length === MAX_SEARCH_RESULTS
					? `The newest ${length} matches`
					: `${length} ${length === 1 ? 'match' : 'matches'}`}
			</Text>
			<FlashList
				key={results.query}
				data={results.found}
				keyExtractor={({ id }) => id}
				keyboardShouldPersistTaps="handled"
				renderItem={({ item }) => (
					<SearchResult
						message={item}
						query={results.query}
						today={today}
						onPress={() => onPick(item.id)}
					/>
				)}
			/>
		</>
	)
}

const styles = StyleSheet.create({ note: { paddingVertical: space.md } })

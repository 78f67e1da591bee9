import { hostAndPortOf } from '@core/link/address'
import { Platform, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { radius, space } from '@/theme'
import { Button, Column, confirm, Icon, Spinner, Text } from '@/ui'
import { useTone } from '@/ui/tones'
import { AddressForm } from './AddressForm'
import { describeLink, situationOf } from './describe-link'
import { PassphraseForm } from './PassphraseForm'

// A page talks only to the node that served it.
const CHOOSES_NODE = Platform.OS !== 'web'

/** Where the link stands and the way forward from there. `passphrase` is one typed a step earlier. */
export function ConnectionPanel({ passphrase }) {
	const client = useClient()
	const link = useStore(client.link.store)
	const joined = useStore(client.team.store, (team) => team.joined)
	const neverFound = !joined && situationOf(link) === 'lost'
	const situation = neverFound ? 'not_found' : situationOf(link)
	const Guidance = GUIDANCE[situation]

	return (
		<Column testID={`link-${situation}`}>
			<Status situation={situation} node={link.node} />
			<Guidance {...{ client, link, joined, passphrase }} />
			{CHOOSES_NODE && situation !== 'connected' && <AddressForm />}
		</Column>
	)
}

function Status({ situation, node }) {
	const { text, icon, tone } = describeLink(situation)
	const { ink, ground } = useTone(tone)
	return (
		<View
			role="status"
			aria-live="polite"
			style={[styles.status, { backgroundColor: ground }]}
		>
			<Icon icon={icon} size={32} color={ink} />
			<View style={styles.fill}>
				<Text variant="heading" color={ink}>
					{text}
				</Text>
				{node && (
					<Text variant="caption" color={ink}>
						{node.name} · {hostAndPortOf(node.address)}
					</Text>
				)}
			</View>
		</View>
	)
}

function Standalone({ client }) {
	return (
		<>
			<Text>
				The map and your markers work on their own. Chat, talk and teammates’
				positions need a node.
			</Text>
			<Button
				label="Find a node"
				onPress={() => client.link.connect()}
				testID="find-node"
			/>
		</>
	)
}

function Searching({ client, link }) {
	return (
		<>
			<Text>
				Join the node’s Wi-Fi in this device’s settings. If it warns that there
				is no internet, choose to stay connected.
			</Text>
			{link.problem && (
				<Text variant="caption" color="muted" testID="link-problem">
					{link.problem}
				</Text>
			)}
			{situationOf(link) === 'lost' ? (
				<Button
					label="Try again now"
					variant="secondary"
					busy={link.state === 'connecting'}
					onPress={() => client.link.retryNow()}
					testID="retry-now"
				/>
			) : (
				<Spinner label="Searching" />
			)}
		</>
	)
}

function Connected() {
	return (
		<Text>
			You are on the team. Messages and positions are encrypted with its
			passphrase.
		</Text>
	)
}

function NeedsPassphrase({ client, link, joined }) {
	const cause =
		link.refusal === 'no_passphrase'
			? 'This node has a team. Ask whoever leads it for the passphrase.'
			: joined
				? 'The team’s passphrase has changed. Ask a teammate for the new one. Your messages are kept.'
				: 'The node did not accept it. Check it with a teammate and type it again.'
	return (
		<>
			<Text>{cause}</Text>
			<PassphraseForm
				submitLabel="Join team"
				onSubmit={(typed) => client.team.enterPassphrase(typed)}
			/>
		</>
	)
}

function NoTeam({ client, link, passphrase }) {
	if (!link.node.canCreateTeam) {
		return (
			<Text>
				A team is created on the mesh’s first node. Once someone has done that,
				this phone joins by itself. To create it here instead, run “mesh-team
				node reset-team” on this node.
			</Text>
		)
	}
	return (
		<>
			<Text>Anyone with this passphrase can join.</Text>
			<PassphraseForm
				twice
				initial={passphrase}
				submitLabel="Create team"
				onSubmit={(typed) => client.team.create(typed)}
			/>
		</>
	)
}

function OtherTeam({ client, passphrase }) {
	async function join(typed) {
		const agreed = await confirm({
			title: 'Leave your present team?',
			message:
				'Its messages, markers and zones are not taken to the new team, and unsent messages are not sent.',
			confirmLabel: 'Join the new team',
			destructive: true,
		})
		if (agreed) await client.team.joinOffered(typed)
	}
	return (
		<>
			<Text variant="heading" role="heading" aria-level={2}>
				Join this team?
			</Text>
			<Text>
				It is not the team that this phone belongs to, so nothing has been
				shared with it. To stay with yours, go back to its Wi-Fi.
			</Text>
			<PassphraseForm
				label="This team’s passphrase"
				initial={passphrase}
				submitLabel="Join this team"
				onSubmit={join}
			/>
		</>
	)
}

function Incompatible({ link }) {
	return (
		<Text>
			{link.problem ??
				'This app and the node are too far apart. Update the older of the two.'}
		</Text>
	)
}

const GUIDANCE = {
	standalone: Standalone,
	connecting: Searching,
	lost: Searching,
	not_found: Searching,
	connected: Connected,
	wrong_passphrase: NeedsPassphrase,
	no_passphrase: NeedsPassphrase,
	no_team: NoTeam,
	other_team: OtherTeam,
	incompatible: Incompatible,
}

const styles = StyleSheet.create({
	status: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.lg,
		padding: space.lg,
		borderRadius: radius.md,
	},
	fill: { flex: 1 },
})

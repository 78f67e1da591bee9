import { TEXTS } from '@core/texts'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import KeyRound from 'lucide-react-native/icons/key-round'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Users from 'lucide-react-native/icons/users'
import Wifi from 'lucide-react-native/icons/wifi'
import WifiOff from 'lucide-react-native/icons/wifi-off'

const look = (text, icon, tone, remedy) => ({ text, icon, tone, remedy })

const LOOKS = {
	standalone: look(TEXTS.standalone, WifiOff, 'neutral', 'Connect'),
	connecting: look('Looking for a node', Wifi, 'neutral', 'Help'),
	connected: look('Connected', CircleCheck, 'success'),
	lost: look(TEXTS.disconnected, WifiOff, 'warning', 'Help'),
	not_found: look('No node found yet', WifiOff, 'warning', 'Help'),
	wrong_passphrase: look(TEXTS.wrongPassphrase, KeyRound, 'danger', 'Retype'),
	no_passphrase: look('Passphrase needed', KeyRound, 'warning', 'Enter'),
	no_team: look('No team here yet', Users, 'primary', 'Set up'),
	other_team: look('Another team’s node', Users, 'warning', 'Review'),
	incompatible: look('Versions do not match', TriangleAlert, 'danger', 'Help'),
}

/** One name for where the link stands: its state, or the reason it was refused. */
export function situationOf({ state, refusal, problem }) {
	if (state === 'refused') return refusal
	// Each retry passes through "connecting", which would make the banner flicker.
	return state === 'connecting' && problem ? 'lost' : state
}

export const describeLink = (situation) => LOOKS[situation]

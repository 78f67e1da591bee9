import { MARKER_ICONS } from '@core/annotations/fields'
import Car from 'lucide-react-native/icons/car'
import Cross from 'lucide-react-native/icons/cross'
import Droplet from 'lucide-react-native/icons/droplet'
import Flag from 'lucide-react-native/icons/flag'
import Footprints from 'lucide-react-native/icons/footprints'
import MapPin from 'lucide-react-native/icons/map-pin'
import Tent from 'lucide-react-native/icons/tent'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

const LOOKS = {
	pin: { icon: MapPin, label: 'Pin' },
	flag: { icon: Flag, label: 'Flag' },
	camp: { icon: Tent, label: 'Camp' },
	clue: { icon: Footprints, label: 'Clue' },
	hazard: { icon: TriangleAlert, label: 'Hazard' },
	medical: { icon: Cross, label: 'Medical' },
	water: { icon: Droplet, label: 'Water' },
	vehicle: { icon: Car, label: 'Vehicle' },
}

export const markerIcon = (name) =>
	LOOKS[MARKER_ICONS.includes(name) ? name : MARKER_ICONS[0]]

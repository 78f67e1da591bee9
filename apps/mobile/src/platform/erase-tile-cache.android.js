import { OfflineManager } from '@maplibre/maplibre-react-native'

/** MapLibre keeps every tile that it was served, which tells where the team has been. */
export const eraseTileCache = () => OfflineManager.resetDatabase()

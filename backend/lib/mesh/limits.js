/** Under 1,200 B, so that IP never has to fragment a datagram. */
export const MAX_DATAGRAM_BYTES = 1199
/** What IP, UDP, batman-adv and 802.11 add to each packet on the air. */
export const AIR_HEADER_BYTES = 88
/** Fits one datagram, routing header included. */
export const MAX_UNRELIABLE_BYTES = 1100
export const MAX_MESSAGE_BYTES = 256 * 1024
/** A lane refuses more, so a slow neighbour cannot grow the node's memory. */
export const MAX_LANE_BYTES = 4 * 1024 * 1024

export const LANES = ['voice', 'normal', 'bulk']

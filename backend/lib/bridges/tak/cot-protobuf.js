import protobuf from 'protobufjs'

const HEADER = Buffer.from([0xbf, 0x01, 0xbf])

// Only the fields that the bridge reads, numbered as in TAK protocol version 1.
const TakMessage = protobuf
	.parse(
		`syntax = "proto3";
		message TakMessage { Event event = 2; }
		message Event {
			string type = 1; string uid = 5; uint64 time = 6; uint64 stale = 8;
			double lat = 10; double lon = 11; double ce = 13; Detail detail = 15;
		}
		message Detail { Contact contact = 2; Track track = 7; }
		message Contact { string callsign = 2; }
		message Track { double course = 2; }`,
	)
	.root.lookupType('TakMessage')

export const isCotProtobuf = (bytes) =>
	HEADER.equals(bytes.subarray(0, HEADER.length))

/** The same fields as decodeCotXml, or undefined for a control message. Throws on garbage. */
export function decodeCotProtobuf(bytes) {
	const { event } = TakMessage.toObject(
		TakMessage.decode(bytes.subarray(HEADER.length)),
		{ longs: Number, defaults: true },
	)
	if (!event) return undefined
	const { detail, ...fields } = event
	return {
		...fields,
		callsign: detail?.contact?.callsign,
		course: detail?.track?.course,
	}
}

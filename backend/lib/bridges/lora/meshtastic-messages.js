import protobuf from 'protobufjs'

// Only the fields that the bridge uses, numbered as in Meshtastic's client API.
// Configuration sections stay bytes, so settings unknown here are written back whole.
const { root } = protobuf.parse(`syntax = "proto3";
	message ToRadio { oneof kind { Packet packet = 1; uint32 wantConfigId = 3; } }
	message FromRadio {
		oneof kind {
			Packet packet = 2; MyInfo myInfo = 3; NodeInfo nodeInfo = 4; Config config = 5;
			uint32 configCompleteId = 7; bool rebooted = 8; Channel channel = 10;
		}
	}
	message Packet {
		fixed32 from = 1; fixed32 to = 2; uint32 channel = 3; Data decoded = 4; fixed32 id = 6;
		uint32 hopLimit = 9; bool viaMqtt = 14; bool pkiEncrypted = 17;
	}
	message Data { uint32 port = 1; bytes payload = 2; bool wantResponse = 3; fixed32 requestId = 6; }
	message MyInfo { uint32 nodeNumber = 1; }
	message NodeInfo { uint32 nodeNumber = 1; User user = 2; }
	message User { string longName = 2; string shortName = 3; }
	message Position { sfixed32 latE7 = 1; sfixed32 lonE7 = 2; uint32 precisionBits = 23; }
	message Config { oneof section { bytes device = 1; bytes lora = 6; } }
	message DeviceConfig { optional uint32 rebroadcastMode = 6; }
	message LoraConfig { uint32 region = 7; uint32 hopLimit = 8; optional bool txEnabled = 9; }
	message Channel { int32 index = 1; ChannelSettings settings = 2; uint32 role = 3; }
	message ChannelSettings { bytes key = 2; string name = 3; bool uplinkEnabled = 5; }
	message Admin {
		oneof kind {
			bool getOwner = 3; Channel setChannel = 33; Config setConfig = 34;
			bool beginEdit = 64; bool commitEdit = 65;
		}
	}`)

export const encode = (type, fields) =>
	root.lookupType(type).encode(fields).finish()

export const decode = (type, bytes) => root.lookupType(type).decode(bytes)

export const PORTS = { text: 1, position: 3, nodeInfo: 4, admin: 6 }

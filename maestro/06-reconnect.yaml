# Airplane mode stands in for switching the node off.
appId: org.meshteam.awareness
name: A message sent while disconnected waits, and goes after reconnection
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/join-team.yaml
- setAirplaneMode: enabled
- extendedWaitUntil:
    visible: Disconnected – retrying
    timeout: 20000
- runFlow:
    file: steps/say.yaml
    env:
      TEXT: Holding here
- assertVisible:
    id: receipt-queued
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible:
      id: receipt-delivered
    timeout: 60000

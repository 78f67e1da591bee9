appId: org.meshteam.awareness
name: Ping gives a round trip and a link quality within 5 s
---
- runFlow: steps/join-team.yaml
- tapOn:
    id: tab-mesh
- tapOn:
    id: node-(?!screen).+
    index: 0
- tapOn:
    id: ping
- extendedWaitUntil:
    visible: '[0-9.]+ ms'
    timeout: 5000
- assertVisible:
    text: '[0-9]+%'
    childOf:
      id: ping-result

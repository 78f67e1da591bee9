appId: org.meshteam.awareness
name: Exit opens the map in Standalone, with the own dot
---
- runFlow: steps/fresh-install.yaml
- tapOn: Exit
- assertVisible: Standalone
- extendedWaitUntil:
    visible:
      id: dot-own
    timeout: 30000
- takeScreenshot: standalone-map
- tapOn:
    id: tab-chat
- assertVisible: Connect to a node to use this

appId: org.meshteam.awareness
name: An imported .mbtiles is ready and draws in airplane mode
tags: [android, files]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/fresh-install.yaml
- tapOn: Exit
- setAirplaneMode: enabled
- runFlow:
    file: steps/import-file.yaml
    env:
      FILE: valid.mbtiles
- extendedWaitUntil:
    visible:
      id: layer-state-ready
    timeout: 60000
- tapOn:
    id: layer-state-ready
- tapOn:
    id: zoom-to-layer
- waitForAnimationToEnd
# Maestro cannot read a map: look for the tiles in this picture.
- takeScreenshot: imported-layer

appId: org.meshteam.awareness
name: Two points 1 km apart, due east, measure 1.00 km at 90°
---
- runFlow: steps/fresh-install.yaml
- tapOn: Exit
- tapOn:
    id: map-tools
- tapOn:
    id: tool-measure
- tapOn:
    id: tool-here
- setLocation:
    latitude: 46.3600
    longitude: 14.10303
- waitForAnimationToEnd
- tapOn:
    id: tool-here
- assertVisible: 1.00 km
- assertVisible: 90° E

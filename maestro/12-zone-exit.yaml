appId: org.meshteam.awareness
name: Walking out of an alerting zone raises a notification
---
- runFlow: steps/fresh-install.yaml
- tapOn: Exit
- tapOn:
    id: map-follow-me
- tapOn:
    id: map-tools
- tapOn:
    id: tool-zone
# A triangle round the own dot, which is in the middle of the map.
- tapOn:
    point: 50%, 22%
- tapOn:
    point: 25%, 58%
- tapOn:
    point: 75%, 58%
- tapOn:
    id: tool-done
- tapOn:
    id: zone-alert
- tapOn:
    id: zone-name
- inputText: Sector
- pressKey: Enter
- travel:
    points:
      - 46.3600, 14.0900
      - 46.3900, 14.0900
    speed: 200
# The banner may be gone by now, so look in the list of notifications.
- swipe:
    start: 20%, 0%
    end: 20%, 70%
- assertVisible: .*You left Sector.*

appId: org.meshteam.awareness
---
- clearKeychain
- launchApp:
    clearState: true
- setLocation:
    latitude: 46.3600
    longitude: 14.0900
- extendedWaitUntil:
    visible:
      id: wizard-callsign
    timeout: 30000

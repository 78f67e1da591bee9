# Takes FILE, which must be among the file picker's recent files.
appId: org.meshteam.awareness
---
- tapOn:
    id: map-layers
- tapOn:
    id: manage-layers
- tapOn:
    id: import-file
- tapOn: ${FILE}
- tapOn:
    id: import-to-phone
    optional: true

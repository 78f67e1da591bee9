# Takes TEXT.
appId: org.meshteam.awareness
---
- tapOn:
    id: tab-chat
- tapOn:
    id: composer-input
- inputText: ${TEXT}
- tapOn:
    id: composer-send

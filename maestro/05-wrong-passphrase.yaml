appId: org.meshteam.awareness
name: A phone on another passphrase is told so, and shows no message
---
- runFlow:
    file: steps/reach-node.yaml
    env:
      TYPED_PASSPHRASE: not the passphrase
- assertVisible: Wrong team passphrase
- scrollUntilVisible:
    element:
      id: wizard-later
- tapOn:
    id: wizard-later
- tapOn:
    id: tab-chat
- assertVisible: Wrong team passphrase
- assertVisible:
    id: chat-empty

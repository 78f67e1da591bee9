# From a fresh install to the node's answer. Takes NODE and TYPED_PASSPHRASE.
appId: org.meshteam.awareness
---
- runFlow: fresh-install.yaml
- tapOn:
    id: callsign
- inputText: Ranger
- pressKey: Enter
- assertVisible:
    id: wizard-permissions
- tapOn:
    id: wizard-next
- tapOn:
    id: passphrase
- inputText: ${TYPED_PASSPHRASE}
- pressKey: Enter
- runFlow:
    when:
      notVisible:
        id: link-(connected|wrong_passphrase)
    commands:
      - scrollUntilVisible:
          element:
            id: type-address
      - tapOn:
          id: type-address
      - inputText: ${NODE}
      - pressKey: Enter

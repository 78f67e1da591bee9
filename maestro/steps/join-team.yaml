appId: org.meshteam.awareness
---
- runFlow:
    file: reach-node.yaml
    env:
      TYPED_PASSPHRASE: ${PASSPHRASE}
- extendedWaitUntil:
    visible:
      id: wizard-finish
    timeout: 30000
- tapOn:
    id: wizard-finish
- tapOn: Keep sharing

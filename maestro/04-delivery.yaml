appId: org.meshteam.awareness
name: A message that a teammate receives shows two checks
---
- runFlow: steps/join-team.yaml
- runFlow:
    file: steps/say.yaml
    env:
      TEXT: test
- assertVisible:
    id: receipt-delivered

appId: org.meshteam.awareness
name: Talk says why it cannot send without the microphone
---
- runFlow: steps/join-team.yaml
- launchApp:
    permissions:
      all: allow
      microphone: deny
- tapOn:
    id: tab-talk
# Android asks once more before it takes no for an answer.
- runFlow:
    when:
      platform: Android
    commands:
      - longPressOn:
          id: ptt-button
      - tapOn:
          text: Don.t allow
          optional: true
- longPressOn:
    id: ptt-button
- assertVisible: Microphone permission denied

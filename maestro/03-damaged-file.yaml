appId: org.meshteam.awareness
name: A corrupt .kmz is refused and adds no layer
tags: [files]
---
- runFlow: steps/fresh-install.yaml
- tapOn: Exit
- runFlow:
    file: steps/import-file.yaml
    env:
      FILE: corrupt.kmz
- assertVisible: Unsupported or damaged map file
- assertVisible:
    id: layers-empty

appId: app.aircraftmanualreader
name: 'Acceptance 7: Ask offline'
tags: [android-only]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/unlock.yaml
- setAirplaneMode: enabled
- runFlow: ../steps/ask.yaml
- assertVisible: 'Offline: showing keyword results'
- assertVisible: .*87.KIAS.*

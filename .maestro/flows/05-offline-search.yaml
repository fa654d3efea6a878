appId: app.aircraftmanualreader
name: 'Acceptance 5: offline search'
tags: [android-only]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/open-sample.yaml
- setAirplaneMode: enabled
- tapOn: Search
- inputText: vne
- assertVisible: .*163.KIAS.*

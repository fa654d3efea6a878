appId: app.aircraftmanualreader
name: 'Acceptance 8: translation from the cache'
tags: [android-only]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/unlock.yaml
- runFlow:
    file: ../steps/go-to.yaml
    env:
      PAGE: '3'
- tapOn: Translate
- tapOn: German
- tapOn: Translate into German
- extendedWaitUntil:
    visible: .*Flugzeug.*
    timeout: 100000
- tapOn: Close
- setAirplaneMode: enabled
- tapOn: Translate
- tapOn: German
- assertVisible: .*cache.*

appId: app.aircraftmanualreader
name: 'Acceptance 6: Ask with a citation'
---
- runFlow: ../steps/unlock.yaml
- runFlow: ../steps/ask.yaml
- extendedWaitUntil:
    visible: Verify in the official manual.*
    timeout: 100000
- tapOn: p. 8
- assertVisible: p. 8 / 120.*

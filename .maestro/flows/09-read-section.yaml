appId: app.aircraftmanualreader
name: 'Acceptance 9: read a section'
---
- runFlow: ../steps/unlock.yaml
# In the sample manual, Definitions covers pages 5 and 6.
- runFlow:
    file: ../steps/go-to.yaml
    env:
      PAGE: '5'
- tapOn: Read Aloud
- tapOn: Section
- tapOn: Play
- extendedWaitUntil:
    visible: p. 6 / 120.*
    timeout: 120000

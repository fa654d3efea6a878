appId: app.aircraftmanualreader
name: 'Acceptance 2: resume'
---
- runFlow: ../steps/open-sample.yaml
- runFlow:
    file: ../steps/go-to.yaml
    env:
      PAGE: '57'
- pressKey: Home
- stopApp
- launchApp
- assertVisible: p. 57 / 120.*

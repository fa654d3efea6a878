appId: app.aircraftmanualreader
name: 'Acceptance 3: search'
---
- runFlow: ../steps/open-sample.yaml
- tapOn: Search
- inputText: never exceed
- pressKey: Enter
- tapOn:
    id: search-result
    index: 0
- assertVisible: p. 8 / 120.*

appId: app.aircraftmanualreader
---
- runFlow: open-sample.yaml
- tapOn: Ask, locked
- tapOn: Buy
- scrollUntilVisible:
    element: Done
- tapOn: Done

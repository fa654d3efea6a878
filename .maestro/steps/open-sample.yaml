appId: app.aircraftmanualreader
---
- runFlow: start.yaml
- runFlow:
    file: pick.yaml
    env:
      FILE: Tern T2 Flight Manual
- extendedWaitUntil:
    visible: p. 1 / 120.*
    timeout: 60000

appId: app.aircraftmanualreader
---
- tapOn: .*Go to page
- inputText: ${PAGE}
- tapOn: Go
- assertVisible: p. ${PAGE} / 120.*

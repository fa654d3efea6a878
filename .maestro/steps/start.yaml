appId: app.aircraftmanualreader
---
- launchApp:
    clearState: true
- tapOn: I understand
- assertVisible: No manuals yet

appId: app.aircraftmanualreader
name: 'Acceptance 11: delete'
---
- runFlow: ../steps/unlock.yaml
- runFlow: ../steps/ask.yaml
- tapOn: Back
- tapOn: Back
- longPressOn: Tern T2 Flight Manual.*
- tapOn: Delete
- tapOn: Delete
- assertVisible: No manuals yet
- tapOn: Settings
- scrollUntilVisible:
    element: 0 manuals on this device

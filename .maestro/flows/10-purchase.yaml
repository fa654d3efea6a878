appId: app.aircraftmanualreader
name: 'Acceptance 10: purchase'
---
- runFlow: ../steps/unlock.yaml
- assertNotVisible: Ask, locked
- tapOn: Ask
- assertVisible: Ask your manual

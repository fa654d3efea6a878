appId: app.aircraftmanualreader
name: 'Acceptance 12: an encrypted PDF'
---
- runFlow: ../steps/start.yaml
- runFlow:
    file: ../steps/pick.yaml
    env:
      FILE: locked
- assertVisible: Password-protected PDFs are not supported.*
- tapOn: Close
- assertVisible: No manuals yet

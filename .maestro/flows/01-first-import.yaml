appId: app.aircraftmanualreader
name: 'Acceptance 1: first import'
---
- runFlow: ../steps/open-sample.yaml
- tapOn: Back
- assertVisible: .*120 pages.*
- assertVisible: .*Ready

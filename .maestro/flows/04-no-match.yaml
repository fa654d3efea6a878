appId: app.aircraftmanualreader
name: 'Acceptance 4: no match'
---
- runFlow: ../steps/open-sample.yaml
- tapOn: Search
- inputText: zzqx
- tapOn: No exact match. Try Ask
- assertVisible: Upgrade

appId: app.aircraftmanualreader
---
- tapOn: Ask
- tapOn: What is the best glide speed.*|Question
- inputText: What is the maximum flap extension speed?
- pressKey: Enter

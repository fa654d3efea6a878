appId: app.aircraftmanualreader
---
# The system's picker must open on the folder that holds FILE.
- tapOn: Import
- tapOn: ${FILE}.*

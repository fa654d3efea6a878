import { indexedManual, MANUAL_ID } from '@/tests/factories/indexedManual';
import { textPages } from '@/tests/factories/textPage';

import { openSearch } from '../data/manualSearch';
import type { ManualSearch } from '../logic/types';

/** Search over pages sketched as `textPages` takes them. */
export async function searchIn(...pages: string[]): Promise<ManualSearch> {
  return openSearch(await indexedManual(textPages(pages.join('\n---\n'))), MANUAL_ID);
}

/** A fictional aeroplane, with the traps that real manuals have. */
export const HERON = [
  // 1
  `# CONTENTS
Never exceed speed ........ 2-1
Maximum take-off mass ........ 2-3
Engine fire in flight ........ 3-1
Spin recovery ........ 3-2`,
  // 2
  `^ Heron Flight Manual|General
# 1.2 Definitions
VNE|Never exceed speed, marked 1 mm wide
VLE|Maximum gear extended speed, as in 23 kt steps
# 1.3 Description
Top speed ........ 131 kt
Glide slope capture speed ........ 95 kt
_ Rev. 1|Page 1-1`,
  // 3
  `^ Heron Flight Manual|Limitations
# 2.1 Airspeeds
## Symbol|Speed|KIAS
VNE|Never exceed speed|157|Do not exceed this speed in any operation.
VA|Manoeuvring speed:
            at 900 kg|104
            at 700 kg|92
VFE|Maximum flap extended speed, flaps 15°|96
VFE|Maximum flap extended speed, flaps 35°|81
VLOF|Lift-off speed|52

# 2.2 Engine
## Gearbox
Maximum oil temperature ........ 105 °C
## Oil temperature
_ Rev. 1|Page 2-1`,
  // 4
  `^ Heron Flight Manual|Limitations
Minimum ........ 40 °C
Maximum ........ 127 °C
## Oil pressure
Maximum ........ 6,5 bar*

# 2.3 Fuel
Total fuel ........ 120 litres
Unusable fuel ........ 4 litres
Usable fuel ........ 116 litres

* Only for 30 seconds after a cold start.
_ Rev. 1|Page 2-2`,
  // 5
  `^ Heron Flight Manual|Limitations
# 2.4 Mass
Maximum take-off mass ........ 900 kg
Maximum landing mass ........ 870 kg

# 2.5 Altitude
Maximum restart altitude ........ 8 000 ft
Maximum operating altitude ........ 14 000 ft
                       less 500 ft with the door off

# 2.6 Placards
## In the baggage compartment:
Max weight 25 kg
_ Rev. 1|Page 2-3`,
  // 6
  `^ Heron Flight Manual|Emergency Procedures
# 3.1 Engine fire in flight
1. Fuel valve ........ OFF
2. Cabin heat ........ OFF
## When the engine fails:
3. Master switch ........ OFF

# 3.2 Electrical fire
1. Battery ........ OFF
2. Vents ........ OPEN
_ Rev. 1|Page 3-1`,
  // 7
  `^ Heron Flight Manual|Emergency Procedures
# 3.3 Power loss in flight
1. Best glide speed ........ 71 KIAS
2. Fuel pump ........ ON

# 3.4 Recovery from an unintentional spin
1. Throttle ........ IDLE
2. Rudder ........ OPPOSITE
_ Rev. 1|Page 3-2`,
  // 8
  `^ Heron Flight Manual|Performance
# 5.1 Wind
Example:
Crosswind component ........ 9 kt
Maximum demonstrated cross wind ........ 18 kt

# 5.2 Climb
If the cylinder head temperature is above 230 °C, lower the nose and add some power.
In rain, reduce the rate of climb by 40 ft/min for all of the weights shown.
Wipe the windscreen with a soft damp cloth, and never with a dry one at all.
_ Rev. 1|Page 5-1`,
  // 9
  `^ Heron Flight Manual|Supplement 2 Floats
# Limitations
Never exceed speed ........ 139 KIAS
Maximum take-off mass ........ 900 kg`,
];

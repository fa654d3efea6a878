import type { Measure } from './units';

/**
 * What pilots ask for, where their words and a manual's differ by more than a synonym. Each phrase
 * is a set of words in any order.
 */
export type Topic = {
  /** How a query names it. */
  asked: string;
  /** How a manual names it, where that is not `asked`. "~" marks a looser name, which adds doubt. */
  stated?: string;
  /** The measures of a limit's value. A topic without any is a procedure. */
  measures?: Measure[];
  /** Words that make a passage about something else, unless the query has them too. */
  never?: string;
  /** Words that are at home in such a passage. */
  with?: string;
};

const speed: Measure[] = ['speed'];
const weight: Measure[] = ['weight'];
const length: Measure[] = ['length'];

export const TOPICS: Topic[] = [
  // Speeds
  {
    asked: 'vne, never exceed, redline speed, redline',
    stated: 'vne, never exceed, maximum glide dive, ~redline speed',
    measures: speed,
    with: 'redline maximum',
  },
  {
    asked: 'maximum speed',
    stated: 'vne, never exceed, vmo, ~maximum speed',
    measures: speed,
    never: 'cruise flap gear',
  },
  {
    asked: 'vno, structural cruise, top green',
    stated: 'vno, maximum structural cruise, ~normal operating limit speed',
    measures: speed,
    with: 'vc',
  },
  { asked: 'va, vo, maneuver speed', measures: speed, with: 'maximum' },
  {
    asked: 'vfe, flap speed, flap extend speed, flap limit, top white arc',
    stated:
      'vfe, maximum flap extend speed, ~maximum flap speed, ~flap extend speed, ~flap limit speed',
    measures: speed,
    never: 'stall approach climb glide minimum vs0 vs1',
  },
  {
    asked: 'vle, gear extend speed',
    stated: 'vle, maximum gear extend speed',
    measures: speed,
    never: 'stall',
  },
  {
    asked: 'vlo, gear operating speed',
    stated: 'vlo, maximum gear operating speed',
    measures: speed,
    never: 'stall',
  },
  { asked: 'gear speed', stated: 'vle, vlo, maximum gear speed', measures: speed, never: 'stall' },
  {
    asked: 'vs, stall speed',
    stated: 'stall speed, vs, vs0, vs1',
    measures: speed,
    never: 'warning horn',
    with: 'flap gear vs vs0 vs1 configuration cg bank angle wing',
  },
  {
    asked: 'vs0, dirty stall, stall flap extend, stall landing configuration',
    stated: 'vs0, stall flap extend, stall landing, ~stall flap',
    measures: speed,
    never: 'retract vs1',
    with: 'stall flap gear configuration',
  },
  {
    asked: 'vs1, stall flap retract',
    stated: 'vs1, stall flap retract, ~stall cruise, ~stall up',
    measures: speed,
    never: 'vs0',
    with: 'stall flap gear configuration vs',
  },
  {
    asked: 'vx, angle climb',
    stated: 'vx, best angle climb, steepest climb',
    measures: speed,
    with: 'flap',
  },
  {
    asked: 'vy, best rate climb, best climb, rate climb speed',
    stated: 'vy, best rate climb, ~best climb, ~maximum rate climb speed',
    measures: speed,
    never: 'angle vyse single',
    with: 'flap',
  },
  { asked: 'cruise speed', measures: speed, never: 'structural vno climb' },
  { asked: 'climb speed', stated: 'climb speed, vy', measures: speed, with: 'flap rate vy' },
  { asked: 'rate climb', measures: ['rate'] },
  {
    asked: 'vg, vbg, best glide, glide speed, engine failure speed',
    stated: 'vg, vbg, best glide, maximum glide, glide speed, ~engine failure speed',
    measures: speed,
    never: 'slope path glideslope dive',
    with: 'flap angle ratio propeller distance configuration trim',
  },
  {
    asked: 'glide ratio, glide angle',
    stated: 'glide ratio, ~best glide',
    measures: ['ratio', 'bare'],
  },
  {
    asked: 'best range speed, range speed, maximum range speed',
    stated: 'best range, maximum range',
    measures: speed,
  },
  { asked: 'minimum sink', measures: ['speed', 'rate'] },
  {
    asked: 'vr, rotate speed, rotate',
    stated: 'vr, rotate, lift nose, raise nose, ~liftoff',
    measures: speed,
    with: 'flap run wheel elevator control',
  },
  { asked: 'vlof, liftoff speed', measures: speed, with: 'flap' },
  {
    asked: 'takeoff speed',
    stated: 'takeoff speed, vr, rotate, liftoff',
    measures: speed,
    never: 'stall failure',
    with: 'flap',
  },
  {
    asked: 'vref, vapp, approach speed, final speed, final approach speed, landing speed',
    stated: 'vref, approach speed, ~final speed, ~landing speed, ~approach',
    measures: speed,
    never: 'stall emergency failure touchdown precautionary',
    with: 'flap final approach yellow triangle ballast water',
  },
  { asked: 'vmc, vmca, minimum control speed', measures: speed },
  {
    asked: 'vyse, blue line, single engine rate climb speed',
    measures: speed,
    with: 'failure one',
  },
  { asked: 'vmo, barber pole', stated: 'vmo', measures: speed, with: 'mmo maximum' },
  {
    asked: 'vh, top speed, maximum level speed',
    stated: 'vh, top speed, maximum level speed, maximum horizontal speed',
    measures: speed,
  },
  { asked: 'vra, vb, rough air speed, rough air', measures: speed, with: 'maximum penetration' },
  {
    asked: 'vt, aerotow speed, aerotow limit, maximum aerotow',
    stated: 'vt, aerotow',
    measures: speed,
    with: 'maximum tow',
  },
  { asked: 'tow speed', stated: 'vt, aerotow, ~tow speed', measures: speed, with: 'maximum' },
  {
    asked: 'vw, winch speed, winch limit, maximum winch',
    stated: 'vw, winch',
    measures: speed,
    with: 'maximum auto tow car launch',
  },
  {
    asked: 'vne autorotation, never exceed autorotation, maximum autorotation speed',
    stated:
      'vne autorotation, vne power off, never exceed power off, never exceed autorotation, maximum autorotation speed, maximum power off speed',
    measures: speed,
  },
  {
    asked: 'door off speed, door off limit, door off vne',
    stated: 'door off, door removed',
    measures: speed,
    with: 'vne cabin combination',
  },
  { asked: 'autorotation speed', measures: speed, never: 'vne neverexceed', with: 'sink glide' },
  {
    asked: 'crosswind limit, maximum crosswind, crosswind, crosswind speed',
    stated: 'maximum crosswind, demonstrated crosswind, crosswind limit, ~crosswind',
    measures: speed,
    with: 'wind',
  },
  {
    asked: 'wind limit, maximum wind, wind',
    stated: 'maximum wind, wind limit, ~demonstrated wind',
    measures: speed,
  },
  { asked: 'tailwind', measures: speed },

  // Weights and balance
  {
    asked: 'takeoff weight, gross weight, maximum gross, maximum weight, weight limit',
    stated: 'maximum takeoff weight, gross weight, ~maximum weight, ~takeoff weight, ~weight limit',
    measures: weight,
    never:
      'baggage empty fuel pilot seat cockpit crew occupant compartment nonlifting ramp zerofuel hook',
    with: 'flight ballast water',
  },
  {
    asked:
      'baggage limit, maximum baggage, baggage weight, baggage capacity, baggage load, baggage',
    stated: 'baggage',
    measures: weight,
    never: 'minimum solo',
    with: 'maximum',
  },
  { asked: 'useful load, payload', measures: weight },
  {
    asked:
      'pilot weight, cockpit load, cockpit weight, seat load, seat weight, seat limit, solo weight, crew weight',
    stated:
      'pilot weight, cockpit load, seat load, seat weight, crew weight, solo weight, occupant weight',
    measures: weight,
    with: 'pilot cockpit seat crew baggage parachute solo',
  },
  {
    asked: 'water ballast, ballast capacity',
    stated: 'water ballast, ballast tank, water tank',
    measures: ['weight', 'capacity'],
    never: 'takeoff landing without',
    with: 'wing',
  },
  {
    asked: 'weak link, weak link strength',
    stated: 'weak link, rope strength',
    measures: ['force', 'weight'],
    with: 'winch aerotow rope strength breaking tow',
  },
  {
    asked: 'cg, cg range, cg envelope',
    stated: 'cg',
    measures: ['size', 'length', 'percent'],
    never: 'empty fuel baggage seat',
    with: 'datum longitudinal',
  },
  { asked: 'load factor', measures: ['loadfactor', 'bare'], with: 'maneuver flap va vne airbrake' },
  {
    asked: 'minimum crew, crew',
    stated: 'minimum crew, minimum flight crew',
    measures: ['bare', 'rule'],
    never: 'weight',
  },
  {
    asked: 'maximum occupant, occupant limit, occupant carry, number seat, seat capacity, seat',
    stated: 'maximum occupant, number occupant, number seat, maximum seat',
    measures: ['bare'],
    never: 'weight load',
    with: 'seat occupant',
  },

  // Engine, fuel and oil
  {
    asked: 'maximum rpm, redline rpm, rpm limit',
    stated: 'maximum engine rpm, maximum rpm, redline rpm, ~rpm limit, ~rated rpm, ~takeoff rpm',
    measures: ['rpm', 'percent'],
    never: 'drop magneto brake',
    with: 'propeller',
  },
  {
    asked: 'autorotation rotor rpm, autorotation rpm',
    stated: 'rotor rpm power off, rotor rpm autorotation',
    measures: ['rpm', 'percent'],
  },
  {
    asked: 'magneto drop, rpm drop, magneto rpm drop, magneto check drop, ignition drop',
    stated: 'magneto drop, ignition drop, rpm drop',
    measures: ['rpm', 'percent'],
    never: 'carburetor',
    with: 'magneto ignition either difference switch maximum',
  },
  {
    asked:
      'fuel capacity, tank capacity, tank size, fuel tank size, total fuel, maximum fuel, fuel hold, fuel carry, full fuel',
    stated: 'fuel capacity, total fuel, ~fuel tank, ~usable fuel',
    measures: ['capacity'],
    never: 'unusable reserve oil indicated minimum',
  },
  { asked: 'usable fuel', stated: 'usable fuel, ~usable', measures: ['capacity'] },
  { asked: 'unusable fuel', stated: 'unusable fuel, ~unusable', measures: ['capacity'] },
  {
    asked: 'fuel imbalance, fuel asymmetry, fuel difference',
    stated: 'fuel imbalance, fuel unbalance, fuel asymmetry, difference tank',
    measures: ['capacity', 'weight'],
    with: 'between',
  },
  {
    asked: 'fuel grade, fuel type, approved fuel, fuel use, fuel specification, avgas',
    stated: 'fuel grade, approved fuel, fuel type, fuel specification, ~fuel',
    measures: ['grade'],
    with: 'aviation avgas',
  },
  {
    asked: 'oil grade, oil type, approved oil, oil use, oil specification',
    stated: 'oil grade, oil type, oil specification, ~oil',
    measures: ['grade'],
    with: 'aviation',
  },
  {
    asked: 'oil capacity, oil level, oil hold',
    stated: 'oil capacity, ~oil',
    measures: ['capacity'],
    with: 'sump',
  },
  {
    asked: 'minimum oil, minimum oil level, minimum oil capacity, low oil get',
    stated: 'minimum oil',
    measures: ['capacity'],
    with: 'sump',
  },
  {
    asked: 'tire pressure, tire inflation',
    stated: 'tire pressure, tire inflation, ~tire, ~wheel pressure',
    measures: ['pressure', 'weight'],
    with: 'wheel gear tail inflation inflate',
  },

  // Performance and envelope
  {
    asked: 'maximum altitude, altitude limit, operating altitude, altitude permitted, altitude fly',
    stated: 'maximum operating altitude, maximum altitude, altitude limit, ~ceiling',
    measures: length,
    never: 'loss failure',
    with: 'service',
  },
  {
    asked: 'ceiling, service ceiling',
    stated: 'service ceiling, ~ceiling, ~maximum operating altitude',
    measures: length,
    never: 'hover cabin',
  },
  {
    asked: 'takeoff distance, takeoff roll, takeoff run, takeoff runway, takeoff ground roll',
    stated: 'takeoff distance, takeoff roll, takeoff run',
    measures: length,
    with: 'obstacle over roll run runway surface concrete grass',
  },
  {
    asked: 'landing distance, landing roll, landing run, landing runway, landing ground roll',
    stated: 'landing distance, landing roll, landing run',
    measures: length,
    with: 'obstacle over roll run runway surface concrete grass flap',
  },
  {
    asked: 'ambient temperature, operating temperature, temperature limit',
    stated: 'ambient temperature, operating temperature',
    measures: ['temperature'],
    never: 'oil cht coolant gearbox egt turbine fuel',
  },
  {
    asked: 'cold fly',
    stated: 'minimum ambient temperature, minimum operating temperature',
    measures: ['temperature'],
    never: 'oil cht coolant gearbox fuel',
  },
  {
    asked: 'hot fly',
    stated: 'maximum ambient temperature, maximum operating temperature',
    measures: ['temperature'],
    never: 'oil cht coolant gearbox fuel',
  },

  // Procedures
  {
    asked: 'engine failure, power failure',
    stated: 'engine failure, power failure, ~engine trouble, ~engine problem',
    never: 'electrical',
    with: 'complete immediately',
  },
  {
    asked: 'engine failure hover',
    stated: 'power failure hover, power failure below, engine failure ige',
  },
  {
    asked: 'low rotor rpm, low rpm, low rpm horn',
    stated: 'low rotor rpm, low rpm, rotor underspeed',
    with: 'horn',
  },
  {
    asked: 'gear failure, emergency gear extend, manual gear extend, gear stuck, gear come down',
    stated: 'emergency gear extend, manual gear extend, gear failure',
  },
  { asked: 'flat tire, tire failure, tire burst', with: 'gear' },
  {
    asked: 'engine fire',
    stated: 'engine fire, ~fire',
    never: 'electrical cabin wing extinguisher',
    with: 'smoke',
  },
  { asked: 'electrical fire, electrical smoke', with: 'smoke fire' },
  { asked: 'cabin fire, cockpit fire, cabin smoke, cockpit smoke', with: 'smoke fire' },
  {
    asked: 'forced landing, engine off landing, dead stick',
    stated:
      'forced landing, emergency landing without power, emergency landing engine off, power off landing, ~emergency landing',
    never: 'precautionary tire brake',
  },
  { asked: 'emergency landing', stated: 'emergency landing, forced landing', with: 'without' },
  {
    asked: 'restart, engine restart, engine restart flight',
    stated: 'restart, start engine flight',
    with: 'propeller windmilling failure',
  },
  { asked: 'spin recovery, spin', stated: 'spin recovery, spin' },
  { asked: 'stall recovery', stated: 'stall recovery, ~stall' },
  {
    asked: 'spiral dive, spiral dive recovery, spiral recovery',
    stated: 'spiral',
    with: 'dive recovery',
  },
  {
    asked: 'alternator failure, charging failure, alternator light',
    stated:
      'alternator failure, alternator light, charging failure, ~alternator, ~ammeter discharge, ~low voltage, ~electrical failure',
    with: 'electrical supply',
  },
  {
    asked: 'electrical failure',
    stated: 'electrical failure, ~alternator failure',
    with: 'supply complete',
  },
  {
    asked: 'low oil pressure, oil pressure failure, oil pressure drop',
    stated: 'low oil pressure, oil pressure failure, oil pressure drop, ~oil pressure',
    never: 'high',
    with: 'temperature',
  },
  { asked: 'carburetor ice', stated: 'carburetor ice, induction ice, intake ice' },
  {
    asked: 'rough engine, engine running rough',
    stated: 'rough engine, engine vibration, ~irregular engine',
    with: 'running failure',
  },
  { asked: 'door open, canopy open', stated: 'door open, canopy open', with: 'cabin' },
  {
    asked: 'engine start, start',
    stated: 'engine start, start',
    never: 'fire before after failure restart flight',
  },
  {
    asked: 'cold start, cold engine start, cold weather start',
    stated: 'cold start, ~cold weather, ~engine start, ~start',
    never: 'fire before after hot warm flight',
    with: 'weather',
  },
  {
    asked: 'hot start, warm start',
    stated: 'hot start, warm start, ~engine start',
    never: 'fire before after cold flight',
  },
  {
    asked: 'shutdown, engine shutdown, stop engine, engine off',
    stated: 'shutdown, stop engine, switch off engine, ~securing aircraft, ~securing engine',
    never: 'failure fire emergency flight',
    with: 'rotor parking',
  },
  {
    asked: 'runup, engine runup, magneto check, power check, engine check',
    stated: 'runup, ground check, engine check, magneto check, ignition check, ~before takeoff',
    never: 'failure',
    with: 'warmup start',
  },
  {
    asked: 'preflight, daily check, exterior check',
    stated: 'preflight, ~daily check, ~exterior check, ~external check',
  },
  {
    asked: 'rope break, rope failure, launch failure, winch failure',
    stated: 'rope break, rope failure, launch failure, tow failure',
    with: 'winch aerotow',
  },
  {
    asked: 'tail rotor failure',
    stated: 'tail rotor failure, ~yaw control failure',
    with: 'thrust drive control complete',
  },
  {
    asked: 'stuck pedal, jammed pedal, pedal failure',
    stated:
      'stuck pedal, jammed pedal, yaw control failure, tail rotor control failure, fixed pitch failure',
  },
  { asked: 'bail out, canopy jettison', with: 'canopy jettison' },
  {
    asked: 'autorotation',
    stated: 'autorotation, ~power failure, ~engine failure',
    with: 'practice',
  },
  {
    asked: 'parachute, parachute deploy, parachute pull, parachute activation',
    stated: 'parachute',
    with: 'ballistic deploy activation',
  },
  { asked: 'low fuel', stated: 'low fuel, ~fuel reserve light', never: 'temperature pressure' },
  { asked: 'overweight landing', stated: 'overweight landing, landing above maximum weight' },
  {
    asked: 'propeller governor failure, propeller failure',
    stated:
      'propeller governor failure, propeller failure, rpm regulating failure, ~propeller overspeed',
  },
  { asked: 'rigging, assembly', with: 'derigging' },
];

/** The chips on the Search screen, each shown only where the manual has a Best match for it. */
export const KEY_LIMITS = [
  { label: 'VNE', query: 'VNE' },
  { label: 'VNO', query: 'VNO' },
  { label: 'VA', query: 'maneuvering speed' },
  { label: 'VFE', query: 'VFE' },
  { label: 'VLE', query: 'VLE' },
  { label: 'VY', query: 'VY' },
  { label: 'Stall speed', query: 'stall speed' },
  { label: 'Best glide', query: 'best glide' },
  { label: 'Aerotow speed', query: 'aerotow speed' },
  { label: 'Winch speed', query: 'winch speed' },
  { label: 'Rotor RPM', query: 'rotor RPM limits' },
  { label: 'Max weight', query: 'max takeoff weight' },
  { label: 'Crosswind', query: 'max crosswind' },
  { label: 'Fuel capacity', query: 'fuel capacity' },
  { label: 'Oil pressure', query: 'oil pressure' },
  { label: 'Load factors', query: 'load factors' },
];

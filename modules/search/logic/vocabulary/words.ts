/**
 * Words and phrases that mean the same, in a manual and in a query alike. Each key is what they all
 * become: one concept or several. Plurals, -ed and -ing need no entry. What must never merge (usable
 * and unusable, VLO and VLOF, KIAS and KCAS) stays apart by having no entry in common, since nothing
 * is matched by prefix or by likeness.
 */
export const SYNONYMS: Record<string, string> = {
  maximum:
    'max, maximal, highest, upper limit, not exceed, not to exceed, not be exceeded, no more than, not more than, up to',
  minimum:
    'min, minimal, lowest, lower limit, at least, not less than, with less than, on less than',
  limit: 'limitation, restriction',
  speed: 'airspeed, velocity, how fast',
  weight: 'mass, weigh, wt, how heavy',
  temperature: 'temp',
  'oil pressure': 'oil p, oil press',
  'fuel pressure': 'fuel p, fuel press',
  'oil temperature': 'oil t',
  capacity: 'quantity, qty, volume, amount, tankage',
  altitude: 'how high',
  distance: 'how far',
  rpm: 'r p m, revs, revolutions, tachometer, tach, tacho, rotational speed',
  'engine rpm': 'engine speed, crankshaft speed',
  'rated engine rpm': 'rated speed',
  'speed marking': 'airspeed indicator marking',
  'rotor rpm': 'rotor speed, nr, rrpm, rotor rotation speed',
  'propeller rpm': 'propeller speed, prop speed',
  power: 'horsepower, hp, bhp, shp',
  'maximum continuous power': 'mcp',
  continuous: 'cont, continuously',
  'manifold pressure': 'map, mp',
  'cht temperature':
    'cht, cylinder head, cylinder head temperature, cylinder head temp, cyl head temp, cylinder temperature, cylinder temp, head temp, head temperature',
  'egt temperature':
    'egt, exhaust gas temperature, exhaust gas temp, exhaust temperature, exhaust temp',
  'turbine temperature':
    'tit, itt, mgt, tot, t4, measured gas temperature, turbine inlet temperature, turbine outlet temperature, interstage turbine temperature',
  'ambient temperature':
    'oat, outside air temperature, outside temperature, outside air temp, outside temp, ambient air temperature',
  n1: 'ng, gas generator, gas producer',
  'maximum takeoff weight': 'mtow, mtom, mauw, maum, mgw, mtogw',
  'gross weight': 'g w, gw, togw, auw, all up weight, all up mass, gross mass',
  'maximum landing weight': 'mlw, mlm',
  'maximum zerofuel weight': 'mzfw, mzfm',
  'zerofuel weight': 'zfw',
  zerofuel: 'zero fuel',
  'empty weight': 'bew, bem',
  nonlifting: 'non lifting',
  cg: 'c g, cog, c of g, center of gravity, centre of gravity',
  'weight balance': 'w b',
  loadfactor: 'load factor, g load, g force, g loading',
  'loadfactor limit': 'g limit',
  'maximum loadfactor': 'max g, maximum g',
  'positive loadfactor': 'positive g',
  'negative loadfactor': 'negative g',
  forward: 'fwd, fore, foremost',
  aft: 'rearward, rear, rearmost, aftmost',
  baggage: 'luggage, cargo, bags',
  compartment: 'locker',
  crosswind: 'xwind, x wind, side wind, sidewind',
  tire: 'tyre',
  gear: 'undercarriage, landing gear, u c',
  nose: 'nosewheel',
  flap: 'wing flap',
  airbrake: 'spoiler, dive brake, divebrake, speed brake, speedbrake',
  extend: 'extension, lowered, lowering, deploy, deployment',
  'flap extend': 'flap down, full flap, flap full, flap out',
  'flap retract': 'flap up, no flap, flapless, zero flap, without flap, clean configuration',
  'stall flap retract': 'clean stall, stall clean, stall speed clean',
  'gear extend': 'gear down, landing gear down',
  'gear retract': 'gear up, landing gear up, wheels up, belly',
  retract: 'retraction',
  operating: 'operation, operational, ops',
  maneuver: 'manoeuvre, manoeuver, manouvre, manuever',
  aerobatic: 'acrobatic',
  takeoff: 't o, tkof',
  landing: 'ldg, lndg',
  liftoff: 'unstick',
  rotate: 'rotation',
  glide: '',
  'glide ratio': 'l d, lift drag ratio',
  sink: 'rate of sink, sink rate, rate of descent, descent rate',
  'rate climb': 'roc, r c',
  descent: 'descend',
  ceiling: '',
  cruise: '',
  'cruise climb': 'enroute climb, en route climb',
  neverexceed: 'never exceed, never to exceed, never to be exceeded',
  redline: 'red radial, red mark, red limit',
  roughair: 'rough air, turbulence, turbulent air, strong turbulence, severe turbulence',
  poweroff: 'power off',
  poweron: 'power on',
  autorotation: 'autorotative, autorotate, autorotational',
  aerotow: 'air tow, airtow, aeroplane tow, airplane tow, aircraft tow, aero launch',
  winch: 'winch launch, winch tow, wire launch, ground launch',
  weaklink: 'weak link, breaking piece, break link',
  rope: 'cable, towrope, towline',
  usable: 'useable',
  unusable: 'unuseable, nonusable, not usable',
  consumption: 'burn, usage, consume',
  'fuel consumption': 'fuel flow',
  fuel: 'petrol, gasoline',
  grade: 'octane, viscosity',
  coolant: 'cooling liquid, cooling fluid',
  'coolant temperature': 'water temperature, water temp',
  gearbox: 'transmission, mgb, xmsn',
  tailrotor: 'tail rotor, antitorque, anti torque, fenestron',
  propeller: 'prop, airscrew',
  engine: 'motor, powerplant, power plant, eng',
  carburetor: 'carb, carburettor, carburator, carburetter',
  magneto: 'mag',
  alternator: 'generator, alt, gen',
  'maximum altitude': 'max alt',
  electrical: 'electric, elec, electrics',
  battery: 'batt',
  voltage: 'volt',
  hydraulic: 'hyd',
  governor: 'gov',
  autopilot: 'a p',
  parachute: 'chute, brs, rescue system',
  wingspan: 'span',
  occupant: 'person, people, pax, passenger, pob',
  door: '',
  ice: 'icing, iced',
  failure:
    'fail, malfunction, inoperative, inop, fault, faulty, defective, loss, lost, quit, stoppage, dead',
  'engine failure':
    'engine out, power loss, loss of power, loss of engine power, flameout, flame out',
  'engine failure takeoff': 'efato',
  fire: '',
  rough: 'roughness',
  jam: 'stuck, seized, blocked, blockage',
  evacuate: 'evacuation, evac',
  'tail strike': 'tailstrike',
  'carbon monoxide': 'co',
  'low pressure': 'lo pr, lo press',
  current: 'amps, amperage',
  overheat: 'ovht, overtemp, overtemperature',
  open: 'unlocked, unlatched, ajar',
  restart: 'air start, airstart, relight, in flight start, inflight start, air restart',
  start: 'startup',
  shutdown: 'shutting down',
  runup: '',
  preflight: 'walk around, walkaround, preflight inspection, preflight check',
  goaround:
    'go around, going around, balked landing, baulked landing, missed approach, aborted landing, rejected landing',
  abort: 'reject, abandon',
  'abort takeoff': 'rto',
  ditch: 'water landing, landing on water, landing in water, land on water',
  outlanding: 'out landing, land out, off field landing, off airport landing',
  bailout: 'bail out, bale out, bailing out, emergency exit',
  recovery: 'recover',
  spin: '',
  gauge: 'gage',
  vortexring: 'vortex ring state, vortex ring, settling with power, vrs',
  tiedown: 'tie down, tying down, mooring, picketing',
  taxi: 'taxying',
  flight: 'inflight, airborne',
  before: 'prior to',
  'before takeoff': 'pretakeoff, pretake off',
  'before landing': 'prelanding',
  'before start': 'prestart',
  after: 'post',
  light: 'lamp, annunciator',
  check: 'checklist, inspection',
  'magneto check': 'magneto test, mag test, ignition test',
  'engine check': 'engine test',
  unintentional: 'inadvertent, accidental, unintended',
  prohibited: 'forbidden, not permitted, not approved, not allowed, not authorized, not authorised',
  permitted:
    'allow, allowable, permissible, approved, authorized, authorised, admissible, certified, certificated',
  aircraft:
    'airplane, aeroplane, plane, helicopter, rotorcraft, glider, sailplane, motorglider, gyroplane',
  emergency: 'emer, emerg',
  example: 'sample',
  placard: '',
  'fuel grade': 'fuel octane',
};

/** Grammar, and the wording of a question. On, off, up, down and not carry meaning, and are absent. */
export const STOP_WORDS = `a an the of for at in into to from by with and or as is are was be been it its this that these
  those there i my me we our you your do does did can could may might must shall should will would what which when
  where why how much many if so than then have has had get need want tell s t won wont am still about during while per any`;

/** Words that neither need to be found nor make a passage about something else. */
export const NEUTRAL_WORDS = `aircraft permitted limit operating design demonstrated recommended approx approximately
  value range component indicated calibrated standard procedure check system following setting rating rated use
  fly put take go keep happen on no number total data general continued position condition type unintentional
  best optimum safe structural nominal actual case action handle deal given obtained installed kias kcas ias cas kt kts knots mph km
  lbs lb ibs pounds kg ft feet gal gallons liters litres qts psi bar limited used using marking instrument carry back allowance see equipped only also all`;

/** The parts of an aircraft and kinds of limit. One that a query does not name marks another subject. */
export const SUBJECTS = `oil fuel coolant gearbox tailrotor rotor brake battery baggage tire hydraulic cht egt
  turbine manifold carburetor propeller gear flap airbrake door window canopy cabin cockpit seat crew pilot occupant
  ballast water empty zerofuel ramp taxi nonlifting useful payload unusable reserve stall crosswind tailwind
  headwind wind winch aerotow weaklink hook external autopilot alternator electrical vacuum governor clutch trim
  loadfactor distance restart loading starter wing tail storage drop difference horn pump gauge indicator neverexceed roughair maneuver ice apu
  vne vno va vfe vle vlo vs0 vs1 vx vy vr vmc vmca vmo vyse`;

/** Words that pick one variant of a limit or procedure without changing its subject. */
export const QUALIFIERS = `maximum minimum normal utility aerobatic category takeoff landing flight ground cruise
  climb idle continuous transient poweron poweroff power engine up down off extend retract positive negative forward
  aft main nose left right front each both tank compartment load green yellow white red arc redline caution full
  above below sea level gross capacity speed weight temperature pressure rpm altitude distance usable emergency
  warning light area density smooth air`;

/** Of each group, a passage that names one member is not about another. */
export const RIVALS = [
  'takeoff landing ramp zerofuel empty baggage',
  'usable unusable',
  'oil fuel coolant hydraulic cht egt manifold tire',
  'normal utility aerobatic',
  'forward aft',
  'up down',
  'extend retract',
  'poweron poweroff',
  'ground flight',
  'positive negative',
  'before after',
  'high low',
  'hot cold',
  'winch aerotow',
  'nose main',
  'rate angle',
  'glide sink',
];

/** What a procedure is about. One that a query does not name marks another procedure. */
export const EVENTS = `failure fire smoke restart start shutdown runup preflight goaround abort ditch outlanding bailout
  ice rough overheat precautionary vibration spin leak jam test practice simulate`;

/** With the events, these show that a query asks what to do, not how much. */
export const PROCEDURE_WORDS = 'recovery procedure check light emergency forced before after';

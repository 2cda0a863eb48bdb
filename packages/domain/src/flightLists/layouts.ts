import type { LaunchMethod } from '@yawstring/contract';

// Headings and codes are written here as `keyOf` spells them, the likeliest first.

/** What a list can say of a flight. Where two fields know one heading, the earlier takes it. */
export const FIELD_TITLES = {
  date: 'Date',
  pilot: 'Pilot',
  second: 'Instructor or second seat',
  registration: 'Registration',
  launch: 'Launch method',
  takeoff: 'Takeoff time',
  landing: 'Landing time',
  duration: 'Duration',
  aircraftType: 'Aircraft type',
  purpose: 'Kind of flight',
  supervisor: 'Supervisor',
  guest: 'Guest',
  place: 'Place',
  remarks: 'Remarks',
};
export type Field = keyof typeof FIELD_TITLES;

/** What a row's kind of flight makes of the second name on it. */
export type Seating =
  | 'instructor'
  | 'checker'
  | 'student'
  | 'supervisor'
  | 'passenger'
  /** The row is the tug's, and no glider flight. */
  | 'tug';

/** Space-separated spellings, by what they mean. */
export type Spellings<Meaning extends string> = Partial<Record<Meaning, string>>;

export interface Layout {
  name: string;
  /** A file is in this layout when it has two of these headings. */
  telltales: string;
  headings: Spellings<Field>;
  clock: 'UTC' | 'club';
  /** Besides `LAUNCH_WORDS`. */
  launchCodes?: Spellings<LaunchMethod | 'tug'>;
  purposes?: Spellings<Seating>;
  /** For a kind of flight that is not among the purposes. Without it the head is asked. */
  usualSeating?: Seating;
  /** True if solo training has its own code, so that an `instructor` row needs a second name. */
  requiresInstructorName?: boolean;
  /** Yes-or-no columns, any of which puts the instructor in the first seat. */
  lessonFlags?: string;
  /** Its cells were written by us, so they are read without any tidying. */
  verbatim?: boolean;
}

export const LAUNCH_WORDS: Spellings<LaunchMethod> = {
  winch: 'winch winchlaunch wire winde windenstart lier lierstart treuil',
  aerotow: 'aerotow airtow tow aero fschlepp flugzeugschlepp schlepp sleep sleepstart remorque',
  self: 'self selflaunch eigenstart zelf zelfstart autonome',
  bungee: 'bungee bungy gummiseil gummiseilstart sandow',
};

/** Under one of these headings, the second name needs no kind of flight to explain it. */
export const INSTRUCTOR_HEADINGS =
  'instructor instructorname instructorsname flightinstructor instructorfi instructorp1 instructorp2 p1instructor p2instructor fi instr fluglehrer lehrer instructeur instruktor moniteur';

/**
 * Fallback for a field without an exact match: a word anywhere in an unmapped heading. Without it,
 * a "Duty instructor" column would be ignored and its dual flights imported as solo.
 */
export const HEADING_KEYWORDS: Spellings<Field> = {
  second: `${INSTRUCTOR_HEADINGS} instructors inst coach teacher trainer p2`,
  registration: 'registration reg kennzeichen',
};

export const KNOWN_LAYOUTS: Layout[] = [
  {
    name: 'Yawstring',
    telltales: 'flownas supervisedby',
    clock: 'UTC',
    verbatim: true,
    headings: {
      date: 'date',
      pilot: 'pilot',
      second: 'instructor',
      registration: 'registration',
      launch: 'launch',
      takeoff: 'takeoff',
      landing: 'landing',
      aircraftType: 'type',
      supervisor: 'supervisedby',
      guest: 'guest',
      place: 'place',
      remarks: 'remarks',
    },
  },
  {
    name: 'Vereinsflieger',
    telltales: 'lfz begleiterfi sart flugart abr lfzmuster',
    clock: 'UTC',
    headings: {
      date: 'datum',
      pilot: 'pilot',
      second: 'begleiterfi begleiter',
      registration: 'lfz callsign',
      launch: 'sart startart',
      takeoff: 'start startzeit',
      landing: 'landung landezeit',
      duration: 'flugzeit zeit',
      aircraftType: 'lfzmuster muster',
      purpose: 'flugart',
      supervisor: 'flugauftrag flugauftragvon fluggenehmigungvon',
      place: 'startort',
      remarks: 'bemerkung kommentar',
    },
    launchCodes: { winch: 'w', aerotow: 'f', self: 'e', bungee: 'g' },
    purposes: {
      instructor: 's schulflug schulung',
      checker: 'c checkflug uberprufungsflug',
      passenger: 'n g p privatflug gastflug passagierflug',
      tug: 'f fschlepp schleppflug schlepp',
    },
    usualSeating: 'passenger',
  },
  {
    name: 'Startkladde',
    telltales: 'pilotfs begleiterfl flugtyp pilotstudent copilotfi',
    clock: 'UTC',
    headings: {
      date: 'datum date',
      pilot: 'pilotfs pilotstudent',
      second: 'begleiterfl copilotfi',
      registration: 'kennz reg kennzeichen registration',
      launch: 'startart launchmethod',
      takeoff: 'start departure',
      landing: 'landung landing',
      aircraftType: 'typ model',
      purpose: 'flugtyp type',
      place: 'startort departurelocation',
      remarks: 'bemerkungen comments remarks',
    },
    launchCodes: { winch: 'wa wb w', aerotow: 'fs at', self: 'es sl' },
    purposes: {
      instructor: 'schul2 schulung2 training2',
      checker: 'refresher auffrischung auffrischungsschulung',
      supervisor: 'schul1 schulung1 training1',
      passenger: 'normal regular gast passenger',
      tug: 'schlepp tow towflight',
    },
    usualSeating: 'passenger',
    requiresInstructorName: true,
  },
  {
    name: 'Gliding App',
    telltales: 'picname isfis istraining gezagvoerdernaam tweedeinzittendenaam',
    clock: 'club',
    headings: {
      date: 'date datum',
      pilot: 'picname gezagvoerdernaam',
      second: 'passengername tweedeinzittendenaam',
      registration: 'registration registratie',
      launch: 'startmethod startmethode',
      takeoff: 'departuretime starttijd',
      landing: 'arrivaltime landingstijd',
      aircraftType: 'type',
      purpose: 'category',
      place: 'departureairport vertrekvliegveld',
      remarks: 'remarks bijzonderheden',
    },
    launchCodes: { tug: 'tmga sepa' },
    purposes: { tug: 'tmga sepa' },
    lessonFlags: 'isfis istraining',
  },
];

export const TYPED_SHEET: Layout = {
  name: 'Typed sheet',
  telltales: '',
  clock: 'club',
  headings: {
    date: 'date datum flightdate dateofflight day tag',
    pilot:
      'pilot student pilotstudent studentpilot pilotname pilotsname studentname studentsname pupil trainee flugschuler schuler vlieger pilote p1 pic pilotincommand name member',
    second: `${INSTRUCTOR_HEADINGS} p2 copilot secondseat secondpilot begleiter begleiterfi student pupil p1 pic pilotincommand`,
    registration:
      'registration reg aircraftregistration aircraftreg gliderreg rego kennzeichen kennz lfz registratie immatriculation glider aircraft sailplane flugzeug callsign ac',
    launch: 'launchmethod launchtype startmethod startart sart startmethode method launch',
    takeoff:
      'takeoff takeofftime takeoffat launchtime departure departuretime start starttime startzeit starttijd timeup up off to launched launch',
    landing:
      'landing landingtime landingat landed land landtime arrival arrivaltime landung landezeit landingstijd timedown down end endtime ldg',
    duration: 'duration flighttime minutes mins flugzeit dauer',
    aircraftType: 'aircrafttype glidertype model muster typ type glider aircraft',
    purpose: 'flighttype typeofflight flugart',
    supervisor: 'supervisor supervisedby flugauftrag',
    guest: 'guest passenger gast',
    place: 'place airfield site location startort flugplatz',
    remarks: 'remarks remark notes note comments comment bemerkung bemerkungen',
  },
  launchCodes: { winch: 'w wl', aerotow: 'a at f fs', self: 'sl e es', bungee: 'b' },
  purposes: { tug: 'tug schleppflug' },
};

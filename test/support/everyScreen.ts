/** Each screen's address, who opens it, and words that show that it has loaded. */
export const EVERY_SCREEN = [
  ['students', 'head', 'unsure in last flight'],
  ['students/:studentId', 'head', 'Exercises by grade'],
  ['students/:studentId/grade/:flightId', 'head', 'Briefed for this flight'],
  ['students/:studentId/progress', 'head', 'Path to licence'],
  ['students/:studentId/comments', 'head', 'Look out more.'],
  ['students/:studentId/comments/:commentId', 'head', 'Delete comment'],
  ['students/:studentId/exercises/:exerciseId', 'head', 'Grades, latest first'],
  ['students/:studentId/earlier-experience', 'head', 'From the old logbook'],
  ['new-flight', 'head', 'Save as in the air'],
  ['pilots/:pilotId/flights', 'head', 'By role and aircraft'],
  ['pilots/:pilotId/flights/:flightId', 'head', 'Grades and comment'],
  ['pilots/:pilotId/flights/:flightId/edit', 'head', 'Save flight'],
  ['days', 'head', 'Landed'],
  ['days/:date', 'head', 'Debrief and close'],
  ['days/:date/weather', 'head', 'Conditions'],
  ['plan-day/:date', 'head', 'Save day'],
  ['stats', 'head', 'Stalled over 30 days'],
  ['club', 'head', 'Set up your club'],
  ['club/members', 'head', 'Ruth Hale'],
  ['club/members/:memberId', 'head', 'Added twice?'],
  ['club/add-by-name', 'head', 'Licensed pilot'],
  ['club/invites', 'head', 'No invite is waiting.'],
  ['club/aircraft/:aircraftId', 'head', 'Retire aircraft'],
  ['club/details', 'head', 'Language for dictation'],
  ['club/minimums', 'head', 'Launches by one method'],
  ['club/syllabus', 'head', 'Change the order'],
  ['club/exercise/:exerciseId', 'head', 'Archive exercise'],
  ['club/phase/:phase', 'head', 'Save title'],
  ['progress', 'tom', 'Path to licence'],
  ['logbook', 'tom', 'By role and aircraft'],
  ['settings', 'tom', 'High contrast'],
  ['settings/name', 'tom', 'Save name'],
  ['settings/password', 'tom', 'Save password'],
  ['join', 'tom', 'Another club'],
  ['sync', 'tom', 'Nothing is waiting'],
];

/** The address for a club that has this day, and this graded flight with its comment. */
export function addressOf(path, { date, flight, grade, comment }) {
  const values = {
    date,
    phase: 1,
    studentId: flight.pilot_id,
    pilotId: flight.pilot_id,
    memberId: flight.pilot_id,
    flightId: flight.id,
    aircraftId: flight.aircraft_id,
    exerciseId: grade.exercise_id,
    commentId: comment.id,
  };
  return path.replace(/:(\w+)/g, (_, name) => values[name]);
}

export const SAMPLE_PASSWORD = 'thermal-street';

export const SAMPLE_LOGINS = {
  head: { name: 'Helen Marsh', email: 'head@heath.example' },
  instructor: { name: 'Ruth Hale', email: 'ruth@heath.example' },
  'second instructor': { name: 'Peter Brandt', email: 'peter@heath.example' },
  student: { name: 'Tom Okafor', email: 'tom@heath.example' },
  'solo student': { name: 'Aiko Mori', email: 'aiko@heath.example' },
};

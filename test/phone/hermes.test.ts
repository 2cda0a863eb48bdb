import { readIgc } from '@yawstring/domain/tracks/readIgc';
import { getClubTime } from '@yawstring/format';

const POSITION = '5222200N00115600WA0013000130';

const readIgcRecords = (...records) => readIgc(new TextEncoder().encode(records.join('\n')));

// Hermes' Date.parse checks no ranges: it rolls each field over, as Date.UTC does.
beforeEach(() => {
  jest.spyOn(Date, 'parse').mockImplementation((text) => {
    const [year, month, ...rest] = text.match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, ...rest);
  });
});
afterEach(() => Date.parse.mockRestore());

test('an IGC file dated in month 13 is rejected', () => {
  expect(() => readIgcRecords('HFDTE311326', `B104200${POSITION}`)).toThrow('no positions');
});

test('an IGC fix at hour 99 is skipped', () => {
  const readings = readIgcRecords('HFDTE160526', `B994200${POSITION}`, `B104201${POSITION}`);
  expect(readings).toMatchObject([{ time: Date.UTC(2026, 4, 16, 10, 42, 1) }]);
});

test('a renamed time zone works with a tz database that has only its old name', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  expect(getClubTime(Date.UTC(2026, 4, 16, 10, 42), 'Europe/Kyiv')).toBe('13:42');
});

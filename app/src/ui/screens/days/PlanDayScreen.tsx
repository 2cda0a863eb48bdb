import type { FlightDay, Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { dayIdFor, instructs, isHead, isStudent } from '@yawstring/domain';
import { addDays, isWholeDate, weekdayDate } from '@yawstring/format';
import { monthShelf } from '../../../application/records/shelves.ts';
import { adding, editing, removing } from '../../../application/records/writes.ts';
import {
  Button,
  ChoiceList,
  DateField,
  Panel,
  Section,
  TextField,
  toggleItem,
} from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { fieldProblems } from '../../state/attempts.ts';
import { useDay } from '../../state/days.ts';
import { useForm } from '../../state/forms.ts';
import { useClub, useShelves } from '../../state/records.ts';
import { listMemberOptions, useAddingStudent } from '../club/memberChoices.ts';

const MOST_LISTED = 30;

function DayEditor({
  day,
  freeDate,
  studentsOnly,
}: {
  day: FlightDay | undefined;
  freeDate: string;
  studentsOnly: boolean;
}) {
  const club = useClub();
  const routes = useRoutes();
  const form = useForm(`day/${day?.date ?? 'new'}`, {
    date: day?.date ?? freeDate,
    programme: day?.programme ?? '',
    instructor_ids: day?.instructor_ids ?? [club.me.id],
    student_ids: day?.student_ids ?? [],
  });
  const { date, student_ids } = form.values;
  const taken = useDay(date);
  const addingStudent = useAddingStudent((id) =>
    form.change({ student_ids: [...student_ids, id] }),
  );

  const choices = (list: 'instructor_ids' | 'student_ids', fits: (member: Member) => boolean) => ({
    options: listMemberOptions(
      club,
      club.members.filter(
        (member) => (member.active && fits(member)) || day?.[list].includes(member.id),
      ),
      day?.[list],
    ),
    value: form.values[list],
    onChoose: (id: string) => form.change({ [list]: toggleItem(form.values[list], id) }),
    most: MOST_LISTED,
  });
  const save = () =>
    form.submit(
      day
        ? { writes: [editing('flight_days', day, form.changes)], text: 'Day saved' }
        : {
            problems: fieldProblems({
              date: isWholeDate(date)
                ? !!taken && 'There is already a flight day on that date.'
                : 'Choose the date.',
            }),
            // Defaults are omitted, since another device may have planned this date meanwhile.
            writes: [
              adding('flight_days', { ...form.changes, date, id: dayIdFor(club.club.id, date) }),
            ],
            next: () => routes.replace('Day', { date }),
          },
    );

  return (
    <Screen
      title={studentsOnly ? 'Who attends' : day ? 'Edit day' : 'New day'}
      context={day ? weekdayDate(day.date, club.today) : club.club.name}
      draft={form}
      action={{ label: 'Save day', onPress: save }}
      failure={form.failureBeyond('date')}
    >
      {!studentsOnly && (
        <>
          <Panel>
            {!day && (
              <DateField
                label="Date"
                value={date}
                today={club.today}
                error={form.errorAt('date')}
                onChange={(chosen) => form.change({ date: chosen })}
              />
            )}
            <Section>
              <TextField
                {...form.textField('programme')}
                label="Programme"
                multiline
                maxLength={TEXT_LIMITS.notes}
              />
            </Section>
          </Panel>
          <Panel title="Instructors" note={form.values.instructor_ids.length}>
            <ChoiceList
              {...choices('instructor_ids', instructs)}
              searchLabel="Find an instructor"
            />
          </Panel>
        </>
      )}
      <Panel title="Students" note={student_ids.length}>
        <ChoiceList
          {...choices('student_ids', isStudent)}
          searchLabel="Find or add a student"
          adding={addingStudent}
        />
      </Panel>
      {!studentsOnly && day?.state === 'planned' && (
        <Button
          look="danger"
          icon="trash-2"
          label="Delete day"
          onPress={() =>
            form.submit({
              writes: [removing('flight_days', day)],
              text: 'Day deleted',
              undoable: true,
              next: () => routes.popTo('Home', { screen: 'Days' }),
            })
          }
        />
      )}
    </Screen>
  );
}

export function PlanDayScreen({ route }: ScreenProps<'PlanDay'>) {
  const { date, only } = route.params ?? {};
  const { me, today } = useClub();
  const days = useShelves(monthShelf(date ?? today))?.filter((day) => !day.deleted);
  const day = days?.find((each) => each.date === date);
  if (!days || (date ? !day : !isHead(me)))
    return <AbsentScreen title="Flight day" loading={!days} />;

  let freeDate = today;
  while (days.some((each) => each.date === freeDate)) freeDate = addDays(freeDate, 1);
  return (
    <DayEditor day={day} freeDate={freeDate} studentsOnly={only === 'students' || !isHead(me)} />
  );
}

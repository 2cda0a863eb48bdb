import type { Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { instructs } from '@yawstring/domain';
import { ListRow, Options, Panel, Picker, Section, TextField } from '../../components/index.ts';
import { useDay } from '../../state/days.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { memberOptions, useAddingStudent } from '../club/memberChoices.ts';
import { likelyCrew, type FlightForm } from './flightForm.ts';

const CREWS = [
  { value: 'dual', label: 'Dual' },
  { value: 'solo', label: 'Solo' },
  { value: 'guest', label: 'With guest' },
] as const;

export function CrewPanel({ form, isNew }: { form: Form<FlightForm>; isNew: boolean }) {
  const club = useClub();
  const { pilot_id, instructor_id, crew, date } = form.values;
  const day = useDay(date);
  const present = [...(day?.student_ids ?? []), ...(day?.instructor_ids ?? [])];
  const choosePilot = (id: string | null) =>
    form.change({
      pilot_id: id,
      ...(isNew &&
        !form.changes.crew &&
        likelyCrew(club, id).crew === 'solo' &&
        likelyCrew(club, id)),
    });
  const adding = useAddingStudent(choosePilot);
  // Someone who has left stays on the flights that they flew.
  const optionsOf = (fits: (member: Member) => boolean, chosenId: string | null) =>
    memberOptions(
      club,
      club.members.filter((member) => member.id === chosenId || (member.active && fits(member))),
      present,
    );
  const instructors = optionsOf(instructs, instructor_id);

  return (
    <Panel>
      {instructs(club.me) ? (
        <Picker
          label="Pilot"
          searchLabel="Find or add a pilot"
          options={optionsOf(() => true, pilot_id)}
          value={pilot_id}
          onChoose={choosePilot}
          adding={adding}
          error={form.errorAt('pilot_id')}
        />
      ) : (
        <ListRow label="Pilot" title={club.nameOf(pilot_id)} />
      )}
      <Section>
        <Options
          label="Crew"
          options={CREWS}
          value={crew}
          onChoose={(chosen) =>
            form.change({ crew: chosen, instructor_id, aircraft_id: form.values.aircraft_id })
          }
        />
      </Section>
      {crew === 'guest' ? (
        <Section>
          <TextField
            {...form.textField('guest_name')}
            label="Guest's name"
            maxLength={TEXT_LIMITS.name}
            autoCapitalize="words"
          />
        </Section>
      ) : (
        <Picker
          label={crew === 'dual' ? 'Instructor' : 'Supervised by'}
          searchLabel="Find an instructor"
          options={
            crew === 'dual' ? instructors : [{ value: null, label: 'Nobody' }, ...instructors]
          }
          value={instructor_id}
          onChoose={(id) => form.change({ crew, instructor_id: id })}
          error={form.errorAt('instructor_id') ?? form.errorAt('supervisor_id')}
        />
      )}
    </Panel>
  );
}

import type { Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { instructs } from '@yawstring/domain';
import { ListRow, Options, Panel, Picker, Section, TextField } from '../../components/index.ts';
import { useDay } from '../../state/days.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { listMemberOptions, useAddingStudent } from '../club/memberChoices.ts';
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
  const attendeeIds = [...(day?.student_ids ?? []), ...(day?.instructor_ids ?? [])];
  function selectPilot(id: string | null) {
    const nextDefault = likelyCrew(club, id);
    const isCrewDefault = isNew && crew === likelyCrew(club, pilot_id).crew;
    const isSingleSeater = club.rows.find('aircraft', form.changes.aircraft_id)?.seats === 1;
    const resetsCrew = isCrewDefault && nextDefault.crew !== crew && !isSingleSeater;
    form.change({ pilot_id: id, ...(resetsCrew && nextDefault) });
  }
  const adding = useAddingStudent(selectPilot);
  // Someone who has left stays on the flights that they flew.
  const buildOptions = (isEligible: (member: Member) => boolean, selectedId: string | null) =>
    listMemberOptions(
      club,
      club.members.filter(
        (member) => member.id === selectedId || (member.active && isEligible(member)),
      ),
      attendeeIds,
    );
  const instructorOptions = buildOptions(instructs, instructor_id);

  return (
    <Panel>
      {instructs(club.me) ? (
        <Picker
          label="Pilot"
          searchLabel="Find or add a pilot"
          options={buildOptions(() => true, pilot_id)}
          value={pilot_id}
          onChoose={selectPilot}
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
            form.change({
              crew: chosen,
              crewBeforeSingleSeater: undefined,
              instructor_id,
              aircraft_id: form.values.aircraft_id,
            })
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
            crew === 'dual'
              ? instructorOptions
              : [{ value: null, label: 'Nobody' }, ...instructorOptions]
          }
          value={instructor_id}
          onChoose={(id) => form.change({ crew, instructor_id: id })}
          error={form.errorAt('instructor_id') ?? form.errorAt('supervisor_id')}
        />
      )}
    </Panel>
  );
}

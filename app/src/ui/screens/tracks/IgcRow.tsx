import { pickIgcFlights } from '../../../application/tracks/igcFiles.ts';
import { Button, FieldError, Icon, IconButton, ListRow } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useClub } from '../../state/records.ts';
import { LANDING_MISSED, tracedTimesText } from './trackWords.ts';
import type { Tracing } from './useTracing.ts';

/** Flight entry's way to take times and track from the glider's logger. */
export function IgcRow({ tracing: { igc, setIgc } }: { tracing: Tracing }) {
  const { documents } = useApp().services;
  const club = useClub();
  const attempt = useAttempt();
  const leading = <Icon name="file-text" ink="go" />;
  const flight = igc?.flights[igc.chosen];

  if (igc && flight) {
    const { flights, chosen } = igc;
    const next = () => setIgc({ flights, chosen: (chosen + 1) % flights.length });
    return (
      <ListRow
        leading={leading}
        title={
          flights.length > 1
            ? `IGC flight ${chosen + 1} of ${flights.length}`
            : 'Track from the IGC file'
        }
        detail={flight.isLandingMissed ? LANDING_MISSED : tracedTimesText(club, flight)}
        actions={
          <>
            {flights.length > 1 && (
              <Button label="Next" spoken="Next flight in the file" onPress={next} />
            )}
            <IconButton
              outlined
              icon="x"
              label="Remove the IGC file"
              onPress={() => setIgc(undefined)}
            />
          </>
        }
      />
    );
  }

  const pick = async () => {
    const flights = await pickIgcFlights(documents);
    if (flights.length > 0) setIgc({ flights, chosen: 0 });
  };
  return (
    <ListRow
      leading={leading}
      title="Use an IGC file"
      detail="Times and track from the glider's logger"
      onPress={() => attempt.run(pick)}
    >
      <FieldError>{attempt.failureBeyond()}</FieldError>
    </ListRow>
  );
}

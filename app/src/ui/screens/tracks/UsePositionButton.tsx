import { Button, FieldError } from '../../components/index.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useRecorder } from './useRecorder.ts';

export function UsePositionButton({
  onPosition,
}: {
  onPosition: (lat: number, lon: number) => void;
}) {
  const recorder = useRecorder();
  const attempt = useAttempt();

  async function locate() {
    if (!(await recorder.askAccess()))
      throw new Error('Location access off — type the coordinates');
    const { lat, lon } = await recorder.gps.position().catch((cause: unknown) => {
      throw new Error("Couldn't find your position. Try outdoors, or type the coordinates.", {
        cause,
      });
    });
    onPosition(Number(lat.toFixed(4)), Number(lon.toFixed(4)));
  }
  return (
    <>
      <Button
        icon="crosshair"
        label="Use my position"
        busy={attempt.busy}
        onPress={() => attempt.run(locate)}
      />
      <FieldError>{attempt.failureBeyond()}</FieldError>
    </>
  );
}

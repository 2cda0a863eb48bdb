import type { GpsAccess } from '../../../application/tracks/gps.ts';
import { Button, Icon, ListRow, Panel, Remark } from '../../components/index.ts';
import { ACCESS_OFF } from './trackWords.ts';
import { useGpsAccess, useRecorder } from './useRecorder.ts';

const STATES: Record<GpsAccess, string> = {
  granted: 'Location access on',
  denied: ACCESS_OFF,
  unasked: 'Location access not asked for yet',
};

export function GpsPermissionPanel() {
  const recorder = useRecorder();
  const access = useGpsAccess() ?? 'unasked';
  const { openSettings } = recorder.gps;
  const change =
    access === 'unasked' ? (
      <Button label="Allow" spoken="Allow location access" onPress={() => recorder.askAccess()} />
    ) : (
      openSettings && <Button label="Open settings" onPress={openSettings} />
    );
  return (
    <Panel title="GPS">
      <ListRow
        leading={<Icon name="navigation" ink={access === 'granted' ? 'go' : 'softInk'} />}
        title={STATES[access]}
        detail="Recording a flight needs your precise location. Only the pilot and the instructors see a track."
        actions={change}
      />
      {!change && (
        <Remark>To change it, open the site settings beside your browser's address bar.</Remark>
      )}
    </Panel>
  );
}

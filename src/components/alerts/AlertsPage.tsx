import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { AlertSwitch } from '@/services/alerts/rule';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { RoundButton } from '../common/RoundButton';

const VOICE: AlertSwitch = {
  setting: 'speaksAlerts',
  title: 'Speak alerts',
  detail: 'Even on silent, and with the screen off',
  sample: 'Isogon, how do you read?',
};

function AlertRow({ setting, title, detail, sample }: AlertSwitch): ReactNode {
  const { alertVoice, settings } = useServices();
  return (
    <View style={styles.row}>
      <RoundButton
        label={`Hear a sample: ${title}`}
        icon="volume-high"
        onPress={() => alertVoice.saySample(sample)}
      />
      <View style={styles.fill}>
        <SwitchRow
          title={title}
          detail={detail}
          on={useSetting(setting)}
          onChange={(on) => settings.change({ [setting]: on })}
        />
      </View>
    </View>
  );
}

export function AlertsPage(): ReactNode {
  const { alerts, alertVoice } = useServices();
  const voiceFails = useStore(alertVoice.store, ({ failing }) => failing);
  return (
    <Page title="Alerts">
      {voiceFails && (
        <Banner
          tone="caution"
          message="The phone could not speak. Check that it has an English text-to-speech voice, then restart Isogon."
        />
      )}
      <ListGroup footer="Tap a speaker to hear a sample, and set the volume while it plays.">
        <AlertRow {...VOICE} />
      </ListGroup>
      <ListGroup
        title="Alert me to"
        footer="Each is told once, and again only if it gets worse. A lost position, device or autopilot signal is always told."
      >
        {alerts.switches.map((kind) => (
          <AlertRow key={kind.setting} {...kind} />
        ))}
      </ListGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  fill: { flex: 1 },
});

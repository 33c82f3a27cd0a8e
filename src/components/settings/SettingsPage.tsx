import { useState, type ReactNode } from 'react';
import { LAYER_NAMES } from '@/constants/packageKinds';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { MAP_LAYERS } from '@/models/packages';
import type { Settings } from '@/models/settings';
import { Choice } from '../common/Choice';
import { ListGroup } from '../common/ListGroup';
import { ListRow, OptionRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { Drawer } from '../common/Drawer';
import { AlertsRow } from './AlertsRow';
import { AppearanceChoice, DimmerChoice } from './NightChoices';
import { SettingSwitch } from './SettingSwitch';

type ChoiceSetting = 'distanceUnit' | 'orientation' | 'orientationLock';

interface ChoiceGroupProps<Name extends ChoiceSetting> {
  name: Name;
  title: string;
  footer?: string;
  options: Record<Settings[Name], string>;
}

const TABLET_ROTATION_NOTE = 'An iPad, and some other tablets, obey only their own rotation lock.';
const DEFAULT_LAYER_NAMES = { lastUsed: 'Last used', ...LAYER_NAMES };

function ChoiceGroup<Name extends ChoiceSetting>({
  name,
  title,
  footer,
  options,
}: ChoiceGroupProps<Name>): ReactNode {
  const { settings } = useServices();
  return (
    <ListGroup title={title} footer={footer}>
      <Choice
        label={title}
        options={options}
        value={useSetting(name)}
        onChange={(value) => settings.change({ [name]: value })}
      />
    </ListGroup>
  );
}

function DefaultLayerRow(): ReactNode {
  const { settings } = useServices();
  const [choosing, setChoosing] = useState(false);
  const current = useSetting('defaultLayer');

  function choose(defaultLayer: Settings['defaultLayer']): void {
    settings.change(
      defaultLayer === 'lastUsed' ? { defaultLayer } : { defaultLayer, layer: defaultLayer },
    );
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        title="Default layer"
        icon="layers"
        value={DEFAULT_LAYER_NAMES[current]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Drawer title="Default layer" onClose={() => setChoosing(false)}>
          <ListGroup footer="The chart that the map shows when Isogon starts.">
            {(['lastUsed', ...MAP_LAYERS] as const).map((layer) => (
              <OptionRow
                key={layer}
                title={DEFAULT_LAYER_NAMES[layer]}
                chosen={layer === current}
                onPress={() => choose(layer)}
              />
            ))}
          </ListGroup>
        </Drawer>
      )}
    </>
  );
}

export function SettingsPage(): ReactNode {
  const { isTablet } = usePanelLayout();
  return (
    <Page title="Settings">
      <ListGroup>
        <AlertsRow />
      </ListGroup>
      <ListGroup title="Appearance" footer="Night shows charts and plates as light print on dark.">
        <AppearanceChoice />
      </ListGroup>
      <ListGroup
        title="Night dimmer"
        footer="Darker than the phone alone can go. Day is never dimmed."
      >
        <DimmerChoice />
      </ListGroup>
      <ChoiceGroup
        name="distanceUnit"
        title="Units"
        footer="Heights are always in feet. Radio calls and autopilot output are always nautical."
        options={{ nm: 'Nautical (nm, kt)', sm: 'Statute (sm, mph)' }}
      />
      <ChoiceGroup
        name="orientation"
        title="Map orientation"
        footer="Below 3 kt the map stays North Up."
        options={{ northUp: 'North Up', trackUp: 'Track Up' }}
      />
      <ChoiceGroup
        name="orientationLock"
        title="Screen rotation"
        footer={isTablet ? TABLET_ROTATION_NOTE : undefined}
        options={{ free: 'Automatic', portrait: 'Portrait', landscape: 'Landscape' }}
      />
      <ListGroup
        title="Map"
        footer="The map’s layers button switches all else that is drawn on it."
      >
        <DefaultLayerRow />
        <SettingSwitch name="showObstacles" />
      </ListGroup>
      <ListGroup
        title="In flight"
        footer="It starts once you taxi with Isogon on the screen, and stops by itself after you park."
      >
        <SettingSwitch name="fliesWithScreenOff" />
        <SettingSwitch name="recordsFlights" />
      </ListGroup>
    </Page>
  );
}

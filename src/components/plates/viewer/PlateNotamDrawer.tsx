import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Airport } from '@/models/airports';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { Drawer } from '../../common/Drawer';
import { ListGroup } from '../../common/ListGroup';
import { AirportNotams } from '../../weather/AirportNotams';
import { NotamRow } from '../../weather/notices/NotamRow';

interface PlateNotamDrawerProps {
  field: Airport;
  /** Those that name the plate. */
  own: HeldNotam[];
  onClose: () => void;
}

export function PlateNotamDrawer({ field, own, onClose }: PlateNotamDrawerProps): ReactNode {
  const backgroundColor = useTheme().colors.cautionWash;
  return (
    <Drawer title={`${field.ident} NOTAMs`} onClose={onClose}>
      <ListGroup title={`On this plate · ${own.length}`}>
        {own.map((notam) => (
          <View key={notam.id} style={{ backgroundColor }}>
            <NotamRow notam={notam} />
          </View>
        ))}
      </ListGroup>
      <AirportNotams airport={field} except={own} />
    </Drawer>
  );
}

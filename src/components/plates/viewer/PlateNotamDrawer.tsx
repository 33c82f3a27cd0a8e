import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useAirportNotams } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import type { Plate } from '@/models/plates';
import { notamsOfPlate } from '@/services/plates/plateNotams';
import { Drawer } from '../../common/Drawer';
import { ListGroup } from '../../common/ListGroup';
import { AirportNotams } from '../../weather/AirportNotams';
import { NotamRow } from '../../weather/notices/NotamRow';

interface PlateNotamDrawerProps {
  plate: Plate;
  field: Airport;
  onClose: () => void;
}

export function PlateNotamDrawer({ plate, field, onClose }: PlateNotamDrawerProps): ReactNode {
  const backgroundColor = useTheme().colors.cautionWash;
  const own = notamsOfPlate(useAirportNotams(field).notams, plate);
  return (
    <Drawer title={`${field.ident} NOTAMs`} onClose={onClose}>
      {own.length > 0 && (
        <ListGroup title={`On this plate · ${own.length}`}>
          {own.map((notam) => (
            <View key={notam.id} style={{ backgroundColor }}>
              <NotamRow notam={notam} />
            </View>
          ))}
        </ListGroup>
      )}
      <AirportNotams airport={field} except={own} />
    </Drawer>
  );
}

import { useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { TYPICAL_FIGURES } from '@/services/aircraft/aircraftForm';
import { Drawer } from '../common/Drawer';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function TypicalFigures(): ReactNode {
  const { aircraft } = useServices();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow title="Start from typical figures" icon="list" onPress={() => setChoosing(true)} />
      {choosing && (
        <Drawer title="Typical figures" onClose={() => setChoosing(false)}>
          <ListGroup footer="Your choice replaces all four figures. Check each against your airplane’s handbook.">
            {Object.entries(TYPICAL_FIGURES).map(([kind, figures]) => (
              <ListRow
                key={kind}
                title={kind}
                detail={`${figures.cruiseKt} kt on ${figures.fuelGalPerHour} gal/h. Glides ${figures.glideRatio} to 1 at ${figures.glideKt} kt`}
                onPress={() => {
                  aircraft.change(figures);
                  setChoosing(false);
                }}
              />
            ))}
          </ListGroup>
        </Drawer>
      )}
    </>
  );
}

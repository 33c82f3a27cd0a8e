import { useState, type ReactNode } from 'react';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Drawer } from '../common/Drawer';
import { Text } from '../common/Text';

/** As `npm run licenses` writes it. Packages with one text share a record. */
export interface License {
  packages: string[];
  name: string;
  text: string;
}

export function LicenseList(): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- 60 kB that a launch need not read
  const licenses: License[] = require('./licenses.json');
  const [open, setOpen] = useState<License | null>(null);
  return (
    <>
      <ListGroup title="Libraries and fonts">
        {licenses.map((license) => {
          const [first, ...others] = license.packages;
          return (
            <ListRow
              key={first}
              title={others.length > 0 ? `${first} and ${others.length} more` : first}
              detail={license.name}
              onPress={() => setOpen(license)}
            />
          );
        })}
      </ListGroup>
      {open && (
        <Drawer title={open.name} onClose={() => setOpen(null)}>
          <Text weight="semibold">{open.packages.join(', ')}</Text>
          <Text variant="detail">{open.text}</Text>
        </Drawer>
      )}
    </>
  );
}

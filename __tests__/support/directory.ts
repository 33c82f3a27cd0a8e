import { openPhone } from '../../dev/node/phone';

/** The services of a phone that has installed a built database. */
export const openDirectory = (packagesDir: string) =>
  openPhone({ packagesDir, kinds: ['database'] });

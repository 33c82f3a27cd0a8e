import { cpSync } from 'node:fs';
import { openPhone, type PhoneOptions } from '../../dev/node/phone';
import { builtOnce } from './builtOnce';
import { realData } from './realData';

/** A packages folder that holds the database of every real table. Only read it. */
export const nationwideDatabase = () =>
  builtOnce('nationwide', [
    'database',
    ...['--nasr', realData('feeds/nasr/2026-02-19')],
    ...['--dof', realData('feeds/dof/DOF_220807/DOF.agl-500-and-up.DAT.gz')],
    ...['--ourairports', realData('feeds/ourairports')],
    ...['--airspace', realData('airspace')],
    ...['--cifp', realData('procedures/cifp/FAACIFP18-2611.gz')],
  ]);

/** A phone that has installed that database. Call `remove` when done. */
export const openNationwide = async (options?: PhoneOptions) =>
  openPhone({ packagesDir: await nationwideDatabase(), ...options });

/** Puts that database in an empty folder, to which more packages can then be added. */
export const copyNationwideDatabase = async (folder: string) =>
  cpSync(await nationwideDatabase(), folder, { recursive: true });

import { KIND_NAMES } from '@/constants/packageKinds';
import type { InstalledPackage } from '@/models/packages';
import {
  PLATE_CATEGORIES,
  PLATE_PACKAGE_KINDS,
  type Plate,
  type PlatePackageKind,
} from '@/models/plates';
import { covers } from '@/utils/bounds';
import { errorMessage } from '@/utils/errorMessage';
import { plateRegion, type PlateAirport } from '@/utils/plateRegion';
import type { PackageService } from '../packages/packageService';
import { readAirportPlates, readPageImage, type PlateArchive } from './readPlateArchive';

export interface LibraryPlate extends Plate {
  /** The package that it came from, which gives its dates. */
  edition: InstalledPackage;
}

/** The airport truly has no plates only if all of these are empty. */
export interface AirportPlates {
  /** By category, and within one in the FAA's order. */
  plates: LibraryPlate[];
  /** The names of plates that the FAA lists, but whose PDFs were absent or bad at the build. */
  leftOut: string[];
  /** Packages that would hold more, and are not installed. */
  missing: { kind: PlatePackageKind; region: string }[];
  /** Installed packages that failed, each with a sentence for the pilot. */
  unreadable: { edition: InstalledPackage; message: string }[];
}

export interface PlateLibrary {
  /** From the editions in use, unless others are given. Ask again when `packages.inUse` changes. */
  platesOf(airport: PlateAirport, editions?: InstalledPackage[]): Promise<AirportPlates>;
  /** The encoded image of one page. Rejects with a sentence for the pilot. */
  pageImage(plate: LibraryPlate, pageIndex: number): Promise<Uint8Array>;
}

const byCategory = (plates: LibraryPlate[]): LibraryPlate[] =>
  PLATE_CATEGORIES.flatMap((category) => plates.filter((plate) => plate.category === category));

export function createPlateLibrary({
  packages,
}: {
  packages: Pick<PackageService, 'inUse' | 'reader' | 'reportDamage'>;
}): PlateLibrary {
  function reportFailure(edition: InstalledPackage, cause: unknown): string {
    packages.reportDamage(edition);
    const name = `${KIND_NAMES[edition.kind]} for ${edition.region}`;
    return `${name} cannot be read (${errorMessage(cause)}). Repair the package in Downloads.`;
  }

  const archiveOf = (edition: InstalledPackage): PlateArchive => ({
    sizeBytes: edition.sizeBytes,
    read: (offset, length) => packages.reader(edition).read(offset, length),
  });

  return {
    async platesOf(airport, installed = packages.inUse.getState().packages) {
      const found: AirportPlates = { plates: [], leftOut: [], missing: [], unreadable: [] };
      const { faaId } = airport;
      const region = plateRegion(airport);
      if (faaId === null || region === null) return found;

      for (const kind of PLATE_PACKAGE_KINDS) {
        const ofKind = installed.filter((edition) => edition.kind === kind);
        const home = ofKind.find((edition) => edition.region === region);
        // The FAA files a few border airports under the state of the city that they serve.
        const neighbors = ofKind.filter((edition) => edition !== home && covers(edition, airport));
        let plates: Plate[] | null = null;
        for (const edition of home ? [home, ...neighbors] : neighbors) {
          try {
            plates = await readAirportPlates(archiveOf(edition), faaId);
          } catch (cause) {
            found.unreadable.push({ edition, message: reportFailure(edition, cause) });
          }
          if (plates === null) continue;
          for (const plate of plates) {
            if (plate.pages.length > 0) found.plates.push({ ...plate, edition });
            else found.leftOut.push(plate.name);
          }
          break;
        }
        if (plates === null && !home) found.missing.push({ kind, region });
      }
      return { ...found, plates: byCategory(found.plates) };
    },

    async pageImage({ edition, pages }, pageIndex) {
      try {
        return await readPageImage(archiveOf(edition), pages[pageIndex].imagePath);
      } catch (cause) {
        throw new Error(reportFailure(edition, cause), { cause });
      }
    },
  };
}

import { format, parseISO } from 'date-fns';
import type { LatLon } from '@/models/geo';
import type { Edition } from '@/utils/cycles';
import type { CatalogSheet } from '../catalog/catalog';

const AERONAV = 'https://aeronav.faa.gov';
const CENSUS = 'https://www2.census.gov/geo';
const CENSUS_YEAR = 2025;

// Read and written in the same time zone, so the day is the same in any.
const firstDay = ({ effectiveAt }: Edition, pattern: string): string =>
  format(parseISO(effectiveAt.slice(0, 10)), pattern);

const padded = (value: number, digits: number): string =>
  String(Math.abs(value)).padStart(digits, '0');

export function chartZipUrl({ kind, zip }: CatalogSheet, edition: Edition): string {
  const day = firstDay(edition, 'MM-dd-yyyy');
  const folder = {
    sectional: `visual/${day}/sectional-files`,
    tac: `visual/${day}/tac-files`,
    wac: `visual/${day}/Caribbean`,
    ifrLow: `enroute/${day}`,
    ifrHigh: `enroute/${day}`,
  }[kind];
  return `${AERONAV}/${folder}/${zip}.zip`;
}

export const nasrUrl = (edition: Edition): string =>
  `https://nfdc.faa.gov/webContent/28DaySub/extra/${firstDay(edition, 'dd_MMM_yyyy')}_CSV.zip`;

export const cifpUrl = (edition: Edition): string =>
  `${AERONAV}/Upload_313-d/cifp/CIFP_${firstDay(edition, 'yyMMdd')}.zip`;

export const metafileUrl = ({ cycle }: Edition): string =>
  `${AERONAV}/d-tpp/${cycle}/xml_data/d-tpp_Metafile.xml`;

export const plateUrl = ({ cycle }: Edition, pdfName: string): string =>
  `${AERONAV}/d-tpp/${cycle}/${encodeURIComponent(pdfName)}`;

export const supplementUrl = (edition: Edition): string =>
  `${AERONAV}/upload_313-d/supplements/DCS_${firstDay(edition, 'yyyyMMdd')}.zip`;

/** The Copernicus 90 m cell with this south-west corner. */
export function elevationUrl({ lat, lon }: LatLon): string {
  const corner = `${lat < 0 ? 'S' : 'N'}${padded(lat, 2)}_00_${lon < 0 ? 'W' : 'E'}${padded(lon, 3)}_00`;
  const name = `Copernicus_DSM_COG_30_${corner}_DEM`;
  return `https://copernicus-dem-90m.s3.amazonaws.com/${name}/${name}.tif`;
}

export function toporamaUrl(areaName: string, sheet: number): string {
  const [block, letter] = [areaName.slice(0, 3), areaName[3].toLowerCase()];
  const folder = `https://ftp.maps.canada.ca/pub/nrcan_rncan/raster/toporama/50k_utm_tif`;
  return `${folder}/${block}/${letter}/toporama_${block}${letter}${padded(sheet, 2)}_utm.zip`;
}

export const addressRangesUrl = (county: string): string =>
  `${CENSUS}/tiger/TIGER${CENSUS_YEAR}/ADDRFEAT/tl_${CENSUS_YEAR}_${county}_addrfeat.zip`;

export const PLACES_URL = `${CENSUS}/docs/maps-data/data/gazetteer/${CENSUS_YEAR}_Gazetteer/${CENSUS_YEAR}_Gaz_place_national.zip`;

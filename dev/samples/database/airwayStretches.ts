/** A stretch reads "V23 3000 SEA PAE": the airway, its lowest altitude and its stations. */
export const VICTOR_AIRWAYS = [
  'V23 3000 SEA PAE CVV YVR',
  'V4 4000 SEA LOFAL JAWBN TOU',
  'V27 3000 SEA CARRO HQM',
  'V2 8400 SEA VAMPS ELN',
  'V4 10000 SEA BLAKO HUMPP YKM',
  'V120 12000 SEA EAT',
  'V495 5000 SEA CIDUG BTG',
  'V165 6000 OLM CARRO ARPEE DIGGN CVV',
  'V287 3000 PAE LOFAL ARPEE',
  'V204 4500 OLM HQM',
  'V495 5400 JAWBN YYJ',
];

export const JET_ROUTES = [
  'J1 BTG',
  'J70 HQM',
  'J20 YKM',
  'J12 EAT',
  'J5 YVR',
  'J503 YDC',
  'J523 TOU',
].map((route) => route.replace(' ', ' MEA-18000 SEA '));

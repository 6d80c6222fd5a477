/** Dimensions are in whole points. */
export interface PageFormat {
  name: string;
  width: number;
  height: number;
  margin: number;
}

const LETTER: PageFormat = { name: 'Letter', width: 612, height: 792, margin: 44 };
const A4: PageFormat = { name: 'A4', width: 595, height: 842, margin: 44 };

/** The ISO 3166-1 regions whose usual paper size is US Letter. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPageFormat(region: string | null): PageFormat {
  return region !== null && LETTER_REGIONS.has(region) ? LETTER : A4;
}

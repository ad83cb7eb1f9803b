import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface DivisionRecord {
  code: string;
  nom: string;
  type: 'commune-actuelle' | 'commune-deleguee' | 'commune-associee' | 'arrondissement-municipal';
  departement: string;
  population?: number;
  codesPostaux?: string[];
  anciensCodes?: string[];
  /** The commune that contains an arrondissement. */
  commune?: string;
  /** The commune that absorbed a former commune. */
  chefLieu?: string;
}

export interface OfficialCommune {
  code: string;
  name: string;
  departmentCode: string;
  postcodes: string[];
  aliasCodes: string[];
  population: number;
}

/** The current communes of @etalab/decoupage-administratif, which has no positions. */
export function loadOfficialCommunes(): OfficialCommune[] {
  const filePath = createRequire(import.meta.url).resolve(
    '@etalab/decoupage-administratif/data/communes.json',
  );
  const records = JSON.parse(readFileSync(filePath, 'utf8')) as DivisionRecord[];

  const childCodesByCode = new Map<string, string[]>();
  for (const { code, commune, chefLieu } of records) {
    const parentCode = commune ?? chefLieu;
    if (parentCode && parentCode !== code)
      childCodesByCode.set(parentCode, [...(childCodesByCode.get(parentCode) ?? []), code]);
  }

  return records
    .filter(({ type }) => type === 'commune-actuelle')
    .map(({ code, nom, departement, codesPostaux = [], anciensCodes = [], population = 0 }) => ({
      code,
      name: nom,
      departmentCode: departement,
      postcodes: codesPostaux,
      aliasCodes: [...new Set([...(childCodesByCode.get(code) ?? []), ...anciensCodes])],
      population,
    }));
}

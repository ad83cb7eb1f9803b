export interface CommunesTables {
  communes: {
    code: string;
    name: string;
    /** `name` after normalizeCommuneName. */
    searchName: string;
    departmentCode: string;
    postcodes: string[];
    /** INSEE codes of the arrondissements and former communes that this commune contains. */
    aliasCodes: string[];
    population: number;
    latitude: number;
    longitude: number;
  };
}

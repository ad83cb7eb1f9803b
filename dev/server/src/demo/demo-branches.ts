/** Phone numbers are in the blocks that ARCEP reserves for fiction. */
export const DEMO_BRANCHES = {
  lyon: {
    name: 'Lyon Part-Dieu',
    address: '48 rue de la Villette',
    communeCode: '69123',
    phone: '+33465710120',
  },
  paris: {
    name: 'Paris République',
    address: '17 rue du Château-d’Eau',
    communeCode: '75056',
    phone: '+33199000140',
  },
  marseille: {
    name: 'Marseille Joliette',
    address: '26 rue de Forbin',
    communeCode: '13055',
    phone: '+33465710260',
  },
  lille: {
    name: 'Lille Flandres',
    address: '9 rue de Tournai',
    communeCode: '59350',
    phone: '+33353010310',
  },
  nantes: {
    name: 'Nantes Graslin',
    address: '12 rue Racine',
    communeCode: '44109',
    phone: '+33261910450',
  },
};

export type DemoBranchKey = keyof typeof DEMO_BRANCHES;

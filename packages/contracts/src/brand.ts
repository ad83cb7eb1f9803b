import brand from '../brand.json' with { type: 'json' };

export { brand };

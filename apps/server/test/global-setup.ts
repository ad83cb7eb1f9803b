import { loadDemoCommunes } from '../../../dev/server/src/demo/load-demo-communes';
import { DEV_ENVIRONMENT } from '../../../dev/server/src/dev-environment';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/src/manage-databases';
import { loadConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrate-database';
import { saveCommunes } from '../src/features/communes/save-communes';
import { createServices } from '../src/services';

const COMPLETE_DEPARTMENT_CODES = ['01', '38', '42', '69'];
const MIN_POPULATION_ELSEWHERE = 3000;

/** Creates the migrated template that each test file's database copies. */
export async function setup() {
  const templateUrl = await createTemporaryDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  const services = createServices(
    loadConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: templateUrl }),
    {},
  );
  await migrateDatabase(services);
  const communes = loadDemoCommunes().filter(
    ({ departmentCode, population }) =>
      COMPLETE_DEPARTMENT_CODES.includes(departmentCode) || population >= MIN_POPULATION_ELSEWHERE,
  );
  await saveCommunes(services.database, communes);
  await services.database.destroy();
}

export async function teardown() {
  if (process.env.TEMPLATE_DATABASE_URL) await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createNativeAttributions,
  readAssetAttributions,
  readPackageAttribution,
} from './attributions';
import { createCatalog } from './createCatalog';
import { listShippedPackages } from './listShippedPackages';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_PATH = 'src/features/settings/services/licenses.generated.json';

async function generateLicenses(): Promise<void> {
  const packages = await listShippedPackages(PROJECT_ROOT);
  const catalog = createCatalog([
    ...packages.map(readPackageAttribution),
    ...createNativeAttributions(),
    ...readAssetAttributions(PROJECT_ROOT),
  ]);
  writeFileSync(
    path.join(PROJECT_ROOT, OUTPUT_PATH),
    `${JSON.stringify(catalog, null, 1)}\n`,
  );
  console.log(`Wrote ${catalog.entries.length} entries to ${OUTPUT_PATH}`);
}

generateLicenses().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exportExpoProject } from './export-expo-project';

const FORBIDDEN_SOURCE_PATTERN = /^(?!.*node_modules)(.*\/)?(dev\/|test\/|.*\.test\.tsx?$)/;

const outputDirectory = await exportExpoProject(
  'apps/mobile',
  ['--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    EXPO_PUBLIC_API_URL: 'https://api.relais.example',
  },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no Hermes bundle`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(
      `The ${platform} bundle contains dev or test sources: ${forbiddenSources.join(', ')}`,
    );

  const { size: sizeBytes } = await stat(bundlePath);
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

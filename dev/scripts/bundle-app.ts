import { exportHermesBundles } from './export-hermes-bundles';

const FORBIDDEN_SOURCE_PATTERN = /^(?!.*node_modules)(.*\/)?(dev\/|test\/|.*\.test\.tsx?$)/;

for (const { platform, sizeBytes, sources } of await exportHermesBundles()) {
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(
      `The ${platform} bundle contains dev or test sources: ${forbiddenSources.join(', ')}`,
    );
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

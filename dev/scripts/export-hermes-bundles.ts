import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exportExpoProject } from './export-expo-project';

const PLATFORMS = ['ios', 'android'];

interface HermesBundle {
  platform: string;
  sizeBytes: number;
  sources: string[];
}

async function readHermesBundle(outputDirectory: string, platform: string): Promise<HermesBundle> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no Hermes bundle`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { platform, sizeBytes: (await stat(bundlePath)).size, sources };
}

/** Exports the production entry for each platform. */
export async function exportHermesBundles(): Promise<HermesBundle[]> {
  const outputDirectory = await exportExpoProject(
    'apps/mobile',
    [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps'],
    { EXPO_PUBLIC_API_URL: 'https://api.relais.example' },
  );
  return Promise.all(PLATFORMS.map((platform) => readHermesBundle(outputDirectory, platform)));
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exportApp } from './exportApp';
import { rootDirectory } from './paths';

export type PhonePlatform = 'ios' | 'android';

export interface PhoneExport {
  bundlePath: string;
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

// React Native ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports the production entry, with a source map beside the bundle. */
export function exportPhoneApp(platform: PhonePlatform, outputDirectory: string): PhoneExport {
  exportApp(rootDirectory, outputDirectory, [
    `--platform=${platform}`,
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    bundlePath: path.join(outputDirectory, bundle),
    assetPaths: [...new Set(assets.map((asset) => path.join(outputDirectory, asset.path)))],
  };
}

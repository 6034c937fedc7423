import { buildBundle, ENTRY_NAMES } from '../../dev/preview/bundles';

export default async function buildBundles(): Promise<void> {
  for (const entryName of ENTRY_NAMES) await buildBundle(entryName);
}

import { exportBundles } from './export-bundles';

const NOT_FOR_RELEASE = /^(dev|test|bench|e2e|scripts)\//;

for (const { platform, bytes, modules } of exportBundles()) {
  console.log(`${platform}: ${modules.length} modules, ${(bytes / 1e6).toFixed(2)} MB`);
  const problems = modules
    .filter((name) => NOT_FOR_RELEASE.test(name))
    .map((name) => `${name} is inside`);
  // If paths were written another way, the test above would pass without seeing anything.
  if (!modules.includes('src/root.tsx')) problems.push('src/root.tsx is not listed');
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

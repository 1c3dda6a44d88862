import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated/schema.ts', 'src/api/generated/limits.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate', { stdio: 'inherit' });

const stalePaths = GENERATED_PATHS.filter((path, index) => readFileSync(path, 'utf8') !== previousContents[index]);
if (stalePaths.length > 0) throw new Error(`stale generated files, now rewritten: ${stalePaths.join(', ')}`);

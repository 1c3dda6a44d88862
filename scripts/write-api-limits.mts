import { readFile, writeFile } from 'node:fs/promises';

const openApiDocument = JSON.parse(await readFile('server/openapi.json', 'utf8'));
const limitsJson = JSON.stringify(openApiDocument['x-limits'], null, 2);

await writeFile(
  'src/api/generated/limits.ts',
  `// Generated from server/openapi.json by \`npm run generate\`. Do not edit.\nexport const LIMITS = ${limitsJson} as const;\n`,
);

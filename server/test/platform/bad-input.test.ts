import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { rateLimits } from '../../src/auth/tables.ts';
import { ENDPOINTS } from '../../src/openapi.ts';
import { blankDocumentReader, REQUEST_BUILDERS, sendEndpointRequest } from '../support/endpoint-requests.ts';
import { createFleetWithReceipt } from '../support/populated-fleet.ts';
import { useTestServer } from '../support/test-server.ts';

const PROPERTY_OPTIONS = { seed: 116, numRuns: Number(process.env.BAD_INPUT_RUN_COUNT ?? 60) };

const server = useTestServer({ documentReader: blankDocumentReader });
let fleet;

beforeEach(async () => {
  fleet = await createFleetWithReceipt(server);
});

const badTextArbitrary = fc.oneof(
  fc.constantFrom(' ', '\0', 'a\0b', "'; --", '%', '__proto__', '9'.repeat(3000), '🚚'.repeat(100)),
  fc.constantFrom('0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2024-02-30T00:00:00Z', '-23:59'),
  fc.string({ unit: 'binary', minLength: 3 }),
);
const badValueArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    '\ud800',
    true,
    -1,
    0.5,
    2 ** 31,
    1e308,
    5e-324,
    [],
    [null],
    {},
    { toString: 1 },
  ),
  badTextArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path of every property and array element within `value`. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
}

function replaceAtPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingKeys, replacement);
  return copy;
}

const inputCases = Object.entries(ENDPOINTS).flatMap(([operationId, endpoint]) =>
  ['params', 'query', 'body'].filter((inputName) => endpoint[inputName]).map((inputName) => [operationId, inputName]),
);

it.each(inputCases)('%s accepts a changed field of its %s or refuses it by name', async (operationId, inputName) => {
  // Built anew for each run: a repeated id or a consumed code would end the request before the changed field is used.
  const buildRequest = () => REQUEST_BUILDERS[operationId](server, fleet);
  const pathArbitrary = fc.constantFrom(...listPaths((await buildRequest())[inputName]));
  const valueArbitrary = inputName === 'body' ? badValueArbitrary : badTextArbitrary;

  const property = fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
    await server.database.delete(rateLimits);
    const request = replaceAtPath(await buildRequest(), [inputName, ...path], value);

    const { status, body } = await sendEndpointRequest(fleet.owner.api, operationId, request);

    expect(status).toBeLessThan(500);
    if (status === 400) expect(body.message).toContain(path[0]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('uploadMedia refuses arbitrary bytes as a multipart body with a 4xx', async () => {
  const partHeader = Buffer.from('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');

  const property = fc.asyncProperty(fc.nat(partHeader.length), fc.uint8Array(), async (headerLength, bytes) => {
    const { clientError } = await fleet.owner.api
      .post('/media')
      .type('multipart/form-data; boundary=boundary')
      .send(Buffer.concat([partHeader.subarray(0, headerLength), bytes]));

    expect(clientError).toBe(true);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

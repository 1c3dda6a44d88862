import {
  calculatePercentile,
  type CaseResult,
  hasWrongAmount,
  isExact,
  isFieldRight,
  SCORED_FIELDS,
} from './scoring.ts';

function formatShare(results: CaseResult[], predicate: (result: CaseResult) => boolean): string {
  const matchCount = results.filter(predicate).length;
  return `${matchCount}/${results.length} (${((100 * matchCount) / results.length).toFixed(1)}%)`;
}

function describeMismatch(result: CaseResult): string {
  const { name, expected, actual, errorCode } = result;
  const differences = SCORED_FIELDS.filter((field) => !isFieldRight(result, field)).map(
    (field) => `${field} [${actual.map((entry) => entry[field])}], expected [${expected.map((entry) => entry[field])}]`,
  );
  return `  ${name}: ${errorCode ?? differences.join('; ')}`;
}

export function formatReport(title: string, results: CaseResult[]): string {
  const latencies = results.map((result) => result.latencyMs);
  const rows = {
    'all fields right': formatShare(results, isExact),
    ...Object.fromEntries(
      SCORED_FIELDS.map((field) => [`${field} right`, formatShare(results, (result) => isFieldRight(result, field))]),
    ),
    'wrong amount': formatShare(results, hasWrongAmount),
    'latency median': `${calculatePercentile(latencies, 50).toFixed(1)} ms`,
    'latency p95': `${calculatePercentile(latencies, 95).toFixed(1)} ms`,
  };
  const mismatches = results.filter((result) => !isExact(result)).map(describeMismatch);
  return [
    title,
    ...Object.entries(rows).map(([label, value]) => `  ${label.padEnd(20)}${value}`),
    ...(mismatches.length > 0 ? ['Mismatches', ...mismatches] : []),
    '',
  ].join('\n');
}

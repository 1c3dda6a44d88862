import { partition } from 'es-toolkit';
import { join, resolve } from 'node:path';
import { runCommand } from '../../src/run-command.ts';
import { startEvaluationServer } from './evaluation-server.ts';
import { messageLabelSchema, readLabels, receiptLabelSchema } from './labelled-set.ts';
import { formatReport } from './report.ts';
import { runMessageCase, runReceiptCase } from './run-case.ts';
import type { CaseResult } from './scoring.ts';

async function evaluateGroup<Label>(
  title: string,
  labels: Label[],
  runCase: (label: Label) => Promise<CaseResult>,
): Promise<void> {
  const [firstLabel] = labels;
  if (firstLabel === undefined) return;
  // The warm-up starts the worker process and loads its models.
  await runCase(firstLabel);

  const results = [];
  for (const label of labels) results.push(await runCase(label));
  console.log(formatReport(title, results));
}

await runCommand(async () => {
  const directoryArgument = process.argv[2];
  if (!directoryArgument) throw new Error('Usage: npm run evaluate --prefix server -- <directory>');
  // npm runs scripts in server/, and keeps the caller's working directory in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const receiptDirectory = join(directory, 'receipts');
  const messages = await readLabels(join(directory, 'messages.json'), messageLabelSchema);
  const receipts = await readLabels(join(receiptDirectory, 'labels.json'), receiptLabelSchema);
  if (messages.length + receipts.length === 0) {
    throw new Error(`${directory} has no labels in messages.json or receipts/labels.json`);
  }
  const [pdfs, photos] = partition(receipts, (label) => /\.pdf$/i.test(label.file));

  const server = await startEvaluationServer();
  try {
    await evaluateGroup('Messages', messages, (label) => runMessageCase(server, label));
    await evaluateGroup('Photos', photos, (label) => runReceiptCase(server, label, receiptDirectory));
    await evaluateGroup('PDFs', pdfs, (label) => runReceiptCase(server, label, receiptDirectory));
  } finally {
    await server.stop();
  }
});

// npm run simulate -- [--seeds 10000] [--first 1] [--seed N] [--fault NAME] [--jobs N] [--shared]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { register } from 'node:module';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { FAULTS } from './faults.js';

const text = (fallback) => ({ type: 'string', ...(fallback && { default: String(fallback) }) });
const { values } = parseArgs({
  options: {
    seeds: text(10_000),
    first: text(1),
    seed: text(),
    fault: text(),
    jobs: text(availableParallelism()),
    shared: { type: 'boolean' },
  },
});
if (values.fault && !FAULTS[values.fault]) throw new Error(`The faults are ${Object.keys(FAULTS).join(', ')}.`);

const [first, count] = values.seed ? [Number(values.seed), 1] : [Number(values.first), Number(values.seeds)];
const jobs = values.fault ? 1 : Math.min(Number(values.jobs), count);
const mode = values.shared ? ['--shared'] : [];

const onRun = (seed, error) => {
  if (error) console.error(`Seed ${seed} failed.`);
  else if (seed % 100 === 0) console.error(`Reached seed ${seed}.`);
};

const runHere = async () => {
  if (values.fault) register('./faults.js', { parentURL: import.meta.url, data: values.fault });
  const { simulate } = await import('./run.js');
  const extension = values.shared && (await import('../../live/__tests__/simulation.js')).sharedNotes;
  const seeds = Array.from({ length: count }, (_, at) => first + at);
  const { failures, totals } = await simulate(seeds, {
    extension,
    onStep: values.seed && console.log,
    onRun,
    stopAtFirst: values.fault,
  });
  if (values.seed) for (const { error } of failures) console.log(error);
  return { totals, failures: failures.map(({ seed, error }) => ({ seed, cause: error.message.split('\n')[0] })) };
};

const runInChild = async (_, job) => {
  const [from, to] = [job, job + 1].map((at) => first + Math.floor((count * at) / jobs));
  const child = fork(import.meta.filename, [...mode, '--jobs=1', `--first=${from}`, `--seeds=${to - from}`], {
    execArgv: ['--max-semi-space-size=64', '--single-threaded-gc'],
  });
  const died = once(child, 'exit').then(([code]) => code && Promise.reject(new Error(`Seeds from ${from} crashed.`)));
  const reported = once(child, 'message');
  return (await Promise.all([reported, died]))[0][0];
};

const reports = jobs > 1 ? await Promise.all(Array.from({ length: jobs }, runInChild)) : [await runHere()];
if (process.send) process.send(reports[0]);
else {
  const totals = {};
  for (const [name, sum] of reports.flatMap((report) => Object.entries(report.totals)))
    totals[name] = (totals[name] ?? 0) + sum;
  const failures = reports.flatMap((report) => report.failures);
  for (const { seed, cause } of failures) console.log(`Seed ${seed}: ${cause}`);
  const flags = [...mode, `--seed ${failures[0]?.seed}`, ...(values.fault ? [`--fault ${values.fault}`] : [])];
  const replay = `npm run simulate -- ${flags.join(' ')}`;
  console.log(
    failures.length > 0 ? `${failures.length} failed. To see every step: ${replay}` : `${count} seeds passed.`,
  );
  console.log(JSON.stringify(totals));
  process.exitCode = Number(failures.length > 0);
}

import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { runCommand } from '../../backend/runCommand';
import { makeSamples } from '../samples/makeSamples';
import { copySkia } from './prepare';
import { runExpo } from './runExpo';

// Samples of their own and of a fixed cycle, so that no result depends on the day of the run.
const SAMPLES_FOLDER = resolve('node_modules/.cache/isogon/samples');
const SAMPLES_AT = Date.parse('2027-01-07T18:00:00Z');

// The browser tests and benchmarks run on an optimized build, which loads several times faster.
runCommand(async () => {
  copySkia();
  await Promise.all([
    makeSamples(SAMPLES_FOLDER, SAMPLES_AT),
    runExpo('dev', ['export', '--platform', 'web', '--no-minify']),
  ]);
  const server = Fastify();
  await server.register(fastifyStatic, { root: resolve('dev/dist') });
  await server.register(fastifyStatic, {
    root: SAMPLES_FOLDER,
    prefix: '/samples',
    decorateReply: false,
  });
  console.log(await server.listen({ host: '127.0.0.1', port: Number(process.argv[2] ?? 0) }));
});

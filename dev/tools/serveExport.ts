import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { runCommand } from '../../backend/runCommand';
import { preparePublicFolder } from './prepare';
import { runExpo } from './runExpo';

// The browser tests and benchmarks run on an optimised build, which loads several times faster.
runCommand(async () => {
  await preparePublicFolder();
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify']);
  const server = Fastify();
  await server.register(fastifyStatic, { root: resolve('dev/dist') });
  console.log(await server.listen({ host: '127.0.0.1', port: Number(process.argv[2] ?? 0) }));
});

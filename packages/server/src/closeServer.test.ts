import { PassThrough } from 'node:stream';

import Fastify from 'fastify';

import { closeServer } from './closeServer';

async function startDownload() {
  const body = new PassThrough();
  body.write('first ');
  const server = Fastify().get('/', (_request, reply) =>
    reply.header('content-length', 'first last'.length).send(body),
  );
  const response = await fetch(await server.listen({ host: '127.0.0.1', port: 0 }), {
    headers: { connection: 'close' },
  });
  return { server, body, response };
}

it('lets a running download finish', async () => {
  const { server, body, response } = await startDownload();

  const serverClosed = closeServer(server, 60_000);
  body.end('last');

  expect(await response.text()).toBe('first last');
  await serverClosed;
});

it('aborts a download that exceeds the grace period', async () => {
  const { server, response } = await startDownload();

  await closeServer(server, 0);

  await expect(response.text()).rejects.toMatchObject({ name: 'TypeError' });
});

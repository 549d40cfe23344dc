import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { smsGateway } from './smsGateway';

const sms = { to: '+358401234567', text: '验证码 123456' };

async function startGateway(statusCode) {
  const requests = [];
  const app = Fastify().post('/', ({ body, headers }, reply) => {
    requests.push({ body, authorization: headers.authorization });
    reply.code(statusCode).send();
  });
  onTestFinished(() => app.close());
  return { requests, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

test('posts the message with the bearer token', async () => {
  const { url, requests } = await startGateway(200);
  await smsGateway(url, 'token').send(sms);
  expect(requests).toEqual([{ body: sms, authorization: 'Bearer token' }]);
});

test('rejects when the gateway returns an error status', async () => {
  await expect(smsGateway((await startGateway(502)).url, undefined).send(sms)).rejects.toThrow(
    '502',
  );
});

import type { SmsSender } from '../ports/messages';

/** Posts `{to, text}` as JSON to the operator's own gateway. */
export function smsGateway(url: string, token: string | undefined): SmsSender {
  return {
    async send(sms) {
      const reply = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(sms),
        redirect: 'error',
        signal: AbortSignal.timeout(15_000),
      });
      await reply.body?.cancel();
      if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
    },
  };
}

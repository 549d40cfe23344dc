import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { z } from 'zod';
import { createDiskMediaStore } from './adapters/diskMediaStore';
import { createThreadedDocumentEngine } from './adapters/documents/threadedDocumentEngine';
import { threadedFaceEngine } from './adapters/faces/threadedFaceEngine';
import { createLibreOfficeConverter } from './adapters/libreOfficeConverter';
import { createS3MediaStore } from './adapters/s3MediaStore';
import { smsGateway } from './adapters/smsGateway';
import { smtpMailer } from './adapters/smtpMailer';
import { createWebPushSender } from './adapters/webPushSender';
import { systemClock } from './platform/clock';
import { migrate } from './platform/migrate';
import { createMetricsServer, mountReadiness } from './platform/monitoring';
import type { Services } from './platform/runtime';
import { readSettings, settingsSchema } from './platform/settings';
import { createServer } from './server';

const schema = settingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  MEDIA_DIR: process.env.S3_URL ? z.string().default('') : z.string(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  METRICS_PORT: settingsSchema.shape.PORT.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_TOKEN: z.string().optional(),
  PUSH_ORIGINS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)))
    .optional(),
  FACE_MODEL: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

function createServices(settings: z.output<typeof schema>): Services {
  return {
    settings,
    log: pino({ level: settings.LOG_LEVEL }),
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_URL ? smsGateway(settings.SMS_URL, settings.SMS_TOKEN) : null,
    pushSender: settings.PUSH_ORIGINS
      ? createWebPushSender({
          allowedOrigins: settings.PUSH_ORIGINS,
          appSecret: settings.APP_SECRET,
          publicUrl: settings.PUBLIC_URL,
        })
      : null,
    mediaStore: settings.S3_URL
      ? createS3MediaStore(settings.S3_URL)
      : createDiskMediaStore(settings.MEDIA_DIR),
    faceEngine: threadedFaceEngine(new URL('facesWorker.js', import.meta.url), settings.FACE_MODEL),
    wordConverter: createLibreOfficeConverter(),
    documentEngine: createThreadedDocumentEngine(new URL('documentsWorker.js', import.meta.url)),
  };
}

try {
  const webApp = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
  const settings = readSettings(schema, process.env);
  const services = createServices(settings);
  await migrate(settings.DATABASE_URL, services.log);
  const server = await createServer(services, webApp);
  mountReadiness(server.app, server.runtime);
  if (settings.METRICS_PORT)
    createMetricsServer(server.app).listen(settings.METRICS_PORT, settings.METRICS_HOST);
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => server.stop().then(() => process.exit()));
  }
  await server.start();
} catch (error) {
  // A refused connection to a name with two addresses has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Watchround did not start:\n${message || code}`);
  process.exit(1);
}

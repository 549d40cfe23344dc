import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import { DAY, plus } from '@watchround/core/time';
import { createPrivateKey, KeyObject } from 'node:crypto';
import type { CertificateRequest, Credential } from '../../ports/documentEngine';

const KEY_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
// Signatures carry no trusted timestamp, so readers accept them only while the certificates are valid.
const AUTHORITY_LIFETIME_MS = 30 * 365 * DAY;
const DOCUMENT_SIGNING_USAGE = '1.3.6.1.5.5.7.3.36';

export function decryptPrivateKey(
  { encryptedKey }: Credential,
  passphrase: string,
): Promise<CryptoKey> {
  const pkcs8 = createPrivateKey({ key: encryptedKey, passphrase }).export({
    type: 'pkcs8',
    format: 'der',
  });
  return crypto.subtle.importKey('pkcs8', pkcs8, KEY_ALGORITHM, false, ['sign']);
}

const encryptPrivateKey = (key: CryptoKey, passphrase: string): string =>
  KeyObject.from(key)
    .export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase })
    .toString();

export async function issueCertificate({
  name,
  companyName,
  holder,
  issuedAt,
  authority,
  passphrase,
}: CertificateRequest): Promise<Credential> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const issuer = authority && new x509.X509Certificate(authority.certificate);
  // A plain string would be parsed for escapes and a leading "#".
  const subject = new x509.Name([
    { O: [{ utf8String: companyName }] },
    { OU: [{ utf8String: holder }] },
    { CN: [{ utf8String: name }] },
  ]);
  const { digitalSignature, nonRepudiation, keyCertSign } = x509.KeyUsageFlags;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subjectName ?? subject,
    notBefore: new Date(plus(issuedAt, -DAY)),
    notAfter: issuer?.notAfter ?? new Date(plus(issuedAt, AUTHORITY_LIFETIME_MS)),
    publicKey,
    signingKey: authority ? await decryptPrivateKey(authority, passphrase) : privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(!issuer, issuer ? undefined : 0, true),
      new x509.KeyUsagesExtension(issuer ? digitalSignature | nonRepudiation : keyCertSign, true),
      // Also on the authority, so that a system that trusts it accepts no TLS certificate from it.
      new x509.ExtendedKeyUsageExtension([
        x509.ExtendedKeyUsage.emailProtection,
        DOCUMENT_SIGNING_USAGE,
      ]),
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer?.publicKey ?? publicKey),
    ],
  });
  return {
    certificate: certificate.toString('pem'),
    encryptedKey: encryptPrivateKey(privateKey, passphrase),
  };
}

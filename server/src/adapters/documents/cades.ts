import { ObjectIdentifier, OctetString, Sequence } from 'asn1js';
import { createHash, X509Certificate } from 'node:crypto';
import * as pkijs from 'pkijs';

const attributeTypes = {
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
};

export interface SigningKey {
  privateKey: CryptoKey;
  certificate: string;
  authorityCertificate: string;
}

const decodePem = (certificate: string) => new Uint8Array(new X509Certificate(certificate).raw);

function createDigest(chunks: Uint8Array[]): OctetString {
  const hash = createHash('sha256');
  for (const chunk of chunks) hash.update(chunk);
  return new OctetString({ valueHex: hash.digest() });
}

/** In DER order, as verifiers encode them again before they check the signature. */
function createSignedAttributes(chunks: Uint8Array[], certificate: string): pkijs.Attribute[] {
  const certificateId = new Sequence({ value: [createDigest([decodePem(certificate)])] });
  return [
    new pkijs.Attribute({
      type: attributeTypes.contentType,
      values: [new ObjectIdentifier({ value: pkijs.ContentInfo.DATA })],
    }),
    new pkijs.Attribute({ type: attributeTypes.messageDigest, values: [createDigest(chunks)] }),
    new pkijs.Attribute({
      type: attributeTypes.signingCertificateV2,
      values: [new Sequence({ value: [new Sequence({ value: [certificateId] })] })],
    }),
  ];
}

/** Returns a detached CAdES signature over the concatenation of `chunks`. */
export async function createCadesSignature(chunks: Uint8Array[], key: SigningKey): Promise<Buffer> {
  const certificate = pkijs.Certificate.fromBER(decodePem(key.certificate));
  const signedData = new pkijs.SignedData({
    version: 1,
    encapContentInfo: new pkijs.EncapsulatedContentInfo({ eContentType: pkijs.ContentInfo.DATA }),
    certificates: [certificate, pkijs.Certificate.fromBER(decodePem(key.authorityCertificate))],
    signerInfos: [
      new pkijs.SignerInfo({
        version: 1,
        sid: new pkijs.IssuerAndSerialNumber({
          issuer: certificate.issuer,
          serialNumber: certificate.serialNumber,
        }),
        signedAttrs: new pkijs.SignedAndUnsignedAttributes({
          type: 0,
          attributes: createSignedAttributes(chunks, key.certificate),
        }),
      }),
    ],
  });
  await signedData.sign(key.privateKey, 0, 'SHA-256');
  const contentInfo = new pkijs.ContentInfo({
    contentType: pkijs.ContentInfo.SIGNED_DATA,
    content: signedData.toSchema(true),
  });
  return Buffer.from(contentInfo.toSchema().toBER());
}

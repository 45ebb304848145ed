import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';

const LEAF_EXTENSION = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';

export const newSigningKey = () =>
  generateKeyPairSync('ec', {
    namedCurve: 'prime256v1',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

type Issuer = { name: string; privateKey: string };

function issue(name: string, isAuthority: boolean, extension?: string, issuer?: Issuer) {
  const { publicKey, privateKey } = newSigningKey();
  const signer = issuer ?? { name, privateKey };
  const fields = {
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(extension ? [{ extname: extension, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey,
  };
  const pem = new KJUR.asn1.x509.Certificate(fields).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** A chain shaped like the App Store's, with keys made on the spot. It names no OCSP responder. */
export function createChain() {
  const root = issue('Test root', true);
  const intermediate = issue('Test intermediate', true, INTERMEDIATE_EXTENSION, root);
  const leaf = issue('Test leaf', false, LEAF_EXTENSION, intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object, key = leaf.privateKey) =>
      jwt.sign(payload, key, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}

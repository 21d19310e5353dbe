// A certificate chain shaped like the App Store's: P-384 authorities and Apple's marker extensions.
import 'reflect-metadata';
import { KeyObject } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { pem } from '../stored';
import { DAY_MS } from './purchase';

/** The leaf's private key, and the certificates from leaf to root in base64. */
export type Chain = { key: string; x5c: [string, string, string] };

type Holder = { name: string; keys: CryptoKeyPair; certificate: string };

const MARKERS = {
  Root: [],
  Intermediate: ['1.2.840.113635.100.6.2.1'],
  Leaf: ['1.2.840.113635.100.6.11.1'],
};
const DER_NULL = new Uint8Array([5, 0]);

async function certify(role: keyof typeof MARKERS, issuer?: Holder): Promise<Holder> {
  const name = `CN=Stand-in App Store ${role}`;
  const isAuthority = role !== 'Leaf';
  const curve = { name: 'ECDSA', namedCurve: isAuthority ? 'P-384' : 'P-256' };
  const keys = await crypto.subtle.generateKey(curve, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 3650 * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...MARKERS[role].map((marker) => new Extension(marker, false, DER_NULL)),
    ],
  });
  return { name, keys, certificate: certificate.toString('base64') };
}

export async function makeChain(): Promise<Chain> {
  const root = await certify('Root');
  const intermediate = await certify('Intermediate', root);
  const leaf = await certify('Leaf', intermediate);
  return {
    key: pem(KeyObject.from(leaf.keys.privateKey)),
    x5c: [leaf.certificate, intermediate.certificate, root.certificate],
  };
}

import { generate } from "selfsigned";

const HOST = "127.0.0.1";
const IP_ADDRESS_NAME_TYPE = 7;

/** A self-signed certificate for the loopback address, in PEM. */
export async function createCertificate() {
  const certificate = await generate([{ name: "commonName", value: HOST }], {
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });
  return { cert: Buffer.from(certificate.cert), key: Buffer.from(certificate.private) };
}

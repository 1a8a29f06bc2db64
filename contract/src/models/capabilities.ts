/** The optional features that the operator has configured. The app offers only these. */
export interface Capabilities {
  passwordReset: boolean;
  pushRelay: boolean;
  /** Whether a strip that cannot do TLS may pair. */
  plainGateway: boolean;
  appleSignIn: boolean;
  googleSignIn: boolean;
}

export interface AppConfig {
  /** Origin of the Wardline server, such as `https://chat.example.org`. */
  readonly serverUrl: string;
  /** Link in invitation text from which a colleague installs the app. */
  readonly downloadUrl: string;
}

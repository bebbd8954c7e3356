// React Native's TypeScript configuration has neither the DOM nor the Node declarations of these globals.

declare class TextEncoder {
  encode(text: string): Uint8Array;
  encodeInto(text: string, destination: Uint8Array): { written: number };
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}

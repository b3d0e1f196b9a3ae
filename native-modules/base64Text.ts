// Hermes implements both functions, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Returns the UTF-8 bytes of `text` as Base64. Throws on an unpaired surrogate. */
export function encodeBase64Text(text: string): string {
  const percentEncodedBytes = encodeURIComponent(text);
  return btoa(unescape(percentEncodedBytes));
}

/** Throws if the bytes in `base64` are not valid UTF-8. */
export function decodeBase64Text(base64: string): string {
  const percentEncodedBytes = escape(atob(base64));
  return decodeURIComponent(percentEncodedBytes);
}

import { hash } from 'node:crypto';

export function computeSha256(text) {
  return hash('sha256', text, 'base64url');
}

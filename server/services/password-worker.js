import { compareSync, hashSync } from 'bcryptjs';

export function hashSecret({ secret, cost }) {
  return hashSync(secret, cost);
}

export function verifySecret({ secret, hash }) {
  return compareSync(secret, hash);
}

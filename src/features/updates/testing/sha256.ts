import { createHash } from 'node:crypto';

export const checksumOf = (data) =>
  createHash('sha256').update(data).digest('hex');

export const sha256 = async (data) => checksumOf(data);

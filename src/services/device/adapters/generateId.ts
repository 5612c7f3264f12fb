import { getRandomValues } from 'expo-crypto';
import { v7 as uuidv7 } from 'uuid';

// Hermes has no `crypto.getRandomValues`, and passing `random` disables uuid's own counter.
// This one keeps ids from the same millisecond in creation order.
let sequenceNumber = 0;

export function generateId(): string {
  sequenceNumber += 1;
  return uuidv7({ random: getRandomValues(new Uint8Array(16)), seq: sequenceNumber });
}

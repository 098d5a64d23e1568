// Hermes has no `crypto`. uuid calls its `getRandomValues`, and ical-generator its `randomUUID`.
import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';

// Given no options, uuid would call `crypto.randomUUID`, which is this very function.
export const randomUUID = (): string => uuid({});

Object.assign(Reflect.get(globalThis, 'crypto') as object, { randomUUID });

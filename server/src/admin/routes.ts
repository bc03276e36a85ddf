import type { Operation } from '../http/operation.js';

export const adminOperations: Operation[] = [];

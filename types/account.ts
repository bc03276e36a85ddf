import type { Schemas } from './api';

export type Role = Schemas['Role'];
export type User = Schemas['User'];

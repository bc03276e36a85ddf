/** Makes every optional field of `Input` mandatory, so that omitting one takes an explicit `undefined`. */
export type Exhaustive<Input> = Input extends (infer Item)[]
  ? Exhaustive<Item>[]
  : Input extends object
    ? { [Name in keyof Required<Input>]: Exhaustive<Input[Name]> }
    : Input;

/** The fields by which the server tells a retry from a conflict. */
export interface SaveMetadata {
  revision: number;
  mutationId: string;
}

/** A save that was sent. The server may have applied it even if no response arrived. */
export interface SaveAttempt extends SaveMetadata {
  contentJson: string;
}

/** A record as the server holds it, in a form's terms. A new one has revision 0. */
export interface StoredVersion<Values> {
  revision: number;
  lastMutationId: string | null;
  values: Values;
}

/** A value that both sides changed differently. `undefined` stands for a removed list item. */
export interface MergeConflict {
  id: string;
  /** Field names, and the list items on the way. */
  path: (string | { key: string; index: number })[];
  local: unknown;
  remote: unknown;
}

export interface MergeInput<Values> {
  base: Values;
  local: Values;
  remote: Values;
  /** The IDs of the conflicts in which `remote` wins. In all others `local` does. */
  remoteChoices?: string[];
}

export interface MergeResult<Values> {
  values: Values;
  conflicts: MergeConflict[];
}

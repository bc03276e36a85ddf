export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Compares JSON values, in any key order. */
export function isEqualValue(left: unknown, right: unknown): boolean {
  if (Array.isArray(left) && Array.isArray(right)) {
    return (
      left.length === right.length && left.every((item, index) => isEqualValue(item, right[index]))
    );
  }
  if (!isRecord(left) || !isRecord(right)) return left === right;
  return Object.keys({ ...left, ...right }).every((name) => isEqualValue(left[name], right[name]));
}

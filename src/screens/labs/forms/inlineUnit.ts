const MAX_INLINE_UNIT_LENGTH = 8;

/** Returns `undefined` for a unit that would leave no room for digits. The field's hint then shows it. */
export function getInlineUnit(unit: string): string | undefined {
  return unit.length <= MAX_INLINE_UNIT_LENGTH ? unit : undefined;
}

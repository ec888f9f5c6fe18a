/** Builds one screen reader label from the parts that apply. */
export function joinLabelParts(parts: readonly (string | false | null)[]): string {
  return parts.filter(Boolean).join(", ");
}

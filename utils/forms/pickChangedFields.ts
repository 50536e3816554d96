/** The body of a PATCH that leaves a colleague's changes to other fields alone. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in edited) {
    if (edited[key] !== original[key]) changedFields[key] = edited[key];
  }
  return changedFields;
}

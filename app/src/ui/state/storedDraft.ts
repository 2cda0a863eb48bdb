type Lists = Record<string, unknown[]>;

/** A form's changed fields. An array field holds the items that are selected, such as roles. */
export type StoredDraft<Values> = Partial<Values> & {
  /** For each changed array field, the record's value at the time of the change. */
  baseLists?: Lists;
};

function rebaseList(baseList: unknown[], editedList: unknown[], currentList: unknown[]): unknown[] {
  const addedItems = editedList.filter((item) => !baseList.includes(item));
  const removedItems = baseList.filter((item) => !editedList.includes(item));
  return [...new Set([...currentList, ...addedItems])].filter(
    (item) => !removedItems.includes(item),
  );
}

export function addDraftChanges<Values extends object>(
  draft: StoredDraft<Values>,
  changes: Partial<Values>,
  recordValues: Values,
): StoredDraft<Values> {
  const nextDraft = { ...draft, ...changes };
  for (const [field, value] of Object.entries(recordValues)) {
    if (field in changes && Array.isArray(value))
      nextDraft.baseLists = { ...nextDraft.baseLists, [field]: value };
  }
  return nextDraft;
}

/** An array field gets only the user's additions and removals, so it keeps others' later changes. */
export function getDraftChanges<Values extends object>(
  { baseLists = {}, ...changedFields }: StoredDraft<Values>,
  recordValues: Values,
): Partial<Values> {
  const rebasedLists = Object.entries(baseLists).map(([field, baseList]) => {
    const editedList = (changedFields as Lists)[field] ?? [];
    const currentList = (recordValues as Lists)[field] ?? [];
    return [field, rebaseList(baseList, editedList, currentList)];
  });
  return { ...changedFields, ...Object.fromEntries(rebasedLists) };
}

const spelling = (name) => name.toLowerCase().replace(/\band\b|s\b|[^\p{L}\p{N}>]/gu, '');

/** Categories as price lists name them: "Gel Pens", or "Office > Files" where a name is used twice. */
export function categoryNames(categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const pathOf = ({ name, parentId }) => `${byId.get(parentId)?.name ?? ''} > ${name}`.trim();
  const bySpelling = new Map();
  for (const category of categories) {
    for (const key of new Set([category.name, pathOf(category)].map(spelling))) {
      bySpelling.set(key, [...(bySpelling.get(key) ?? []), category.id]);
    }
  }
  const idsNamed = (name) => bySpelling.get(spelling(name)) ?? [];
  const nameOf = (id) => {
    const category = byId.get(id);
    return idsNamed(category.name).length > 1 ? pathOf(category) : category.name;
  };
  return { idsNamed, nameOf };
}

export const lists = {
  separator: ', ',
  complete: '{{items}} and {{lastItem}}',
  truncated_one: '{{items}} and {{count}} other',
  truncated_other: '{{items}} and {{count}} others',
  quotedItem: '“{{item}}”',
} as const;

export const lists = {
  separator: ', ',
  complete: '{{items}} und {{lastItem}}',
  truncated_one: '{{items}} und {{count}} weitere',
  truncated_other: '{{items}} und {{count}} weitere',
  quotedItem: '„{{item}}“',
};

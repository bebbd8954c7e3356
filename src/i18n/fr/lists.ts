export const lists = {
  separator: ', ',
  complete: '{{items}} et {{lastItem}}',
  truncated_one: '{{items}} et {{count}} autre',
  truncated_many: '{{items}} et {{count}} d’autres',
  truncated_other: '{{items}} et {{count}} autres',
  quotedItem: '« {{item}} »',
};

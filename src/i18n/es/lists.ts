export const lists = {
  separator: ', ',
  complete: '{{items}} y {{lastItem}}',
  truncated_one: '{{items}} y {{count}} más',
  truncated_many: '{{items}} y {{count}} más',
  truncated_other: '{{items}} y {{count}} más',
  quotedItem: '«{{item}}»',
};

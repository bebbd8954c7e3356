export const mentionText = {
  suggestions: 'People to mention',
};

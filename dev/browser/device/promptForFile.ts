/** Shows the browser's file dialog. Resolves to null when it is cancelled. */
export function promptForFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

/** Opens the browser's file dialog. Gives no files if the user cancels. */
export function chooseFiles(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', hidden: true },
      options,
    );
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** Shows the image in a dialog in place of the system share sheet. Resolves when the dialog closes. */
export function shareImage(
  pngDataUri: string,
  fileName: string,
): Promise<void> {
  const image = document.createElement('img');
  image.src = pngDataUri;
  image.alt = fileName;

  const caption = document.createElement('p');
  caption.textContent = fileName;

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';

  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.role = 'dialog';
  dialog.ariaLabel = 'Share sheet';
  dialog.append(image, caption, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    closeButton.addEventListener('click', () => dialog.close());
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

/** Opens a file with the app, as dropping it on the preview does. */
export async function dropFile(page, text) {
  await page.evaluate((contents) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([contents], 'linden-backup.json'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, text);
}

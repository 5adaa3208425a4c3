/** Gives the open screen's file field a file of this name and content. */
export async function chooseFile(app, name, content) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button(/^(Choose a|Change) file$/).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Types each text into the field with its label. */
export async function fillIn(app, texts) {
  for (const [label, text] of Object.entries(texts)) await app.field(label).fill(text);
}

/** A desktop browser has no share sheet: text goes to the clipboard, and a file is downloaded. */
export const previewSharing = {
  shareText: (message) => navigator.clipboard.writeText(message),

  async shareFile({ name, content, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

export function downloadUrl(fileName, url) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

export function downloadFile(file) {
  const url = URL.createObjectURL(file);
  downloadUrl(file.name, url);
  URL.revokeObjectURL(url);
}

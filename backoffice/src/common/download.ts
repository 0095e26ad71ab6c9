/** Saves the body of `response` under the file name in its Content-Disposition header. */
export async function saveResponse(response: Response): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = response.headers.get('Content-Disposition')?.split('"')[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}

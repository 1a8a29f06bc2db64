/** Writes to the live region of `public/index.html`. A new node is announced even if its text repeats. */
export function announceMessage(message: string): void {
  document.getElementById("announcements")?.replaceChildren(message);
}

export function useDocumentTitle(_title: string | undefined): void {
  // Only a browser shows a title outside the screen.
}
